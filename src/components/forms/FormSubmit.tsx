import { isErrorCode } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import isEqual from 'fast-deep-equal';
import { getIn, useFormikContext } from 'formik';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { Banner } from '../common/Banner';
import { Row } from '../common/layout';
import { InputsContext, type FailedSave } from './Form';

interface SubmitButton extends Omit<ActionButtonProps, 'onPress' | 'busy'> {
  /** Tells a form with two buttons which was pressed, before it is sent. */
  onChosen?(): void;
}

export interface FormSubmitProps extends SubmitButton {
  /** A quieter way to send the same form, beside the main one. */
  alternative?: SubmitButton;
}

/** A failure is out of date once each field that it names has changed, or any if it names none. */
function isCorrected(
  { error, values: refused }: FailedSave,
  values: unknown,
): boolean {
  const names = Object.keys(error.fields ?? {});
  return names.length > 0
    ? names.every(name => getIn(refused, name) !== getIn(values, name))
    : !isEqual(refused, values);
}

/** The form's main button, under the reason why the last try failed. */
export function FormSubmit({
  alternative,
  ...button
}: FormSubmitProps): ReactNode {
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

  async function submit({ onChosen }: SubmitButton): Promise<void> {
    onChosen?.();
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
      <Row>
        {alternative && (
          <View style={styles.alternative}>
            <ActionButton
              look="outline"
              {...alternative}
              disabled={isSubmitting}
              onPress={() => submit(alternative)}
            />
          </View>
        )}
        <ActionButton
          fill
          {...button}
          busy={isSubmitting}
          onPress={() => submit(button)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // With large system text it would squeeze the main button out.
  alternative: { maxWidth: '50%' },
});
