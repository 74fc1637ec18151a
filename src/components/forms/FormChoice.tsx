import type { ReactNode } from 'react';
import { ChoiceChips, type Choice } from '../inputs/ChoiceChips';
import { Labelled, type LabelProps } from '../inputs/Labelled';
import { useFormField } from './useFormField';

interface FormChoiceProps extends LabelProps {
  /** Holds one choice, or an array when several may be picked. */
  name: string;
  choices: Choice<string>[];
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function FormChoice({
  name,
  choices,
  ...labels
}: FormChoiceProps): ReactNode {
  const { value, setValue, error } = useFormField<string | string[]>(name);
  return (
    <Labelled {...labels} error={error}>
      <ChoiceChips
        wrap
        choices={choices}
        selected={value}
        onPress={choice =>
          setValue(Array.isArray(value) ? toggled(value, choice) : choice)
        }
      />
    </Labelled>
  );
}
