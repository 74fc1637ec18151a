import { memo, useCallback, useContext, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';
import { InputsContext } from './Form';
import { useFormField } from './useFormField';

// Formik wakes every field on each keystroke; only the one that changed redraws.
const SteadyTextBox = memo(TextBox);

interface FormTextProps extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'error'
> {
  name: string;
  /** The field that the keyboard's Next key moves to. */
  next?: string;
}

export function FormText({
  name,
  next,
  onFocusChange,
  ...box
}: FormTextProps): ReactNode {
  const inputs = useContext(InputsContext);
  const { value, setValue, error, markTouched } = useFormField<string>(name);

  const register = useCallback(
    (input: TextInput) => {
      inputs.set(name, input);
      return () => {
        inputs.delete(name);
      };
    },
    [inputs, name],
  );
  const focusNext = useCallback(
    () => inputs.get(next ?? '')?.focus(),
    [inputs, next],
  );
  const changeFocus = useCallback(
    (isFocused: boolean) => {
      onFocusChange?.(isFocused);
      if (!isFocused) {
        markTouched();
      }
    },
    [onFocusChange, markTouched],
  );

  return (
    <SteadyTextBox
      ref={register}
      value={value}
      error={error}
      onChangeText={setValue}
      onFocusChange={changeFocus}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: focusNext,
      })}
      {...box}
    />
  );
}
