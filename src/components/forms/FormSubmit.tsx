import { useFaultWords } from '@hooks/words';
import { getIn, useFormikContext } from 'formik';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { Banner } from '../common/Banner';
import { InputsContext, type FailedSave } from './Form';

export type FormSubmitProps = Omit<ActionButtonProps, 'onPress' | 'busy'>;

/** The form's main button, under the reason why the last try failed. */
export function FormSubmit(button: FormSubmitProps): ReactNode {
  const { t } = useTranslation();
  const wordsFor = useFaultWords();
  const inputs = useContext(InputsContext);
  const {
    submitForm,
    validateForm,
    isSubmitting,
    isValid,
    submitCount,
    status,
  } = useFormikContext();
  const failed: FailedSave | undefined = status;

  async function submit(): Promise<void> {
    const errors = await validateForm();
    const firstAtFault = [...inputs.keys()].find(name => getIn(errors, name));
    inputs.get(firstAtFault ?? '')?.focus();
    await submitForm();
  }

  const problem =
    submitCount > 0 && !isValid
      ? t('common.checkFields')
      : failed && wordsFor(failed.fault);

  return (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <ActionButton {...button} busy={isSubmitting} onPress={submit} />
    </>
  );
}
