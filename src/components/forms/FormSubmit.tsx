import { isErrorCode } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { getIn, useFormikContext } from 'formik';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { Banner } from '../common/Banner';
import { InputsContext, type FailedSave } from './Form';

export type FormSubmitProps = Omit<ActionButtonProps, 'onPress' | 'busy'>;

/** A refusal of certain fields is out of date once each of them has been changed. */
function isCorrected(
  { error, values: refused }: FailedSave,
  values: unknown,
): boolean {
  const names = Object.keys(error.fields ?? {});
  return (
    names.length > 0 &&
    names.every(name => getIn(refused, name) !== getIn(values, name))
  );
}

/** The form's main button, under the reason why the last try failed. */
export function FormSubmit(button: FormSubmitProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const inputs = useContext(InputsContext);
  const {
    submitForm,
    validateForm,
    isSubmitting,
    isValid,
    errors,
    submitCount,
    status,
    values,
  } = useFormikContext();
  const failed: FailedSave | undefined = status;

  function firstInvalidInput(byField: object): TextInput | undefined {
    return [...inputs].find(([name]) => getIn(byField, name))?.[1];
  }

  async function submit(): Promise<void> {
    firstInvalidInput(await validateForm())?.focus();
    await submitForm();
  }

  /** Focus brings a text input into sight. A tick or a choice has to be named here. */
  function whatIsInvalid(): string {
    const [code = ''] = Object.values(errors).map(String);
    return !firstInvalidInput(errors) &&
      isErrorCode(code) &&
      code !== 'required'
      ? messageFor({ code })
      : t('common.checkFields');
  }

  const problem =
    submitCount > 0 && !isValid
      ? whatIsInvalid()
      : failed && !isCorrected(failed, values) && messageFor(failed.error);

  return (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <ActionButton {...button} busy={isSubmitting} onPress={submit} />
    </>
  );
}
