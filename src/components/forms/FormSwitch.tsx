import type { ReactNode } from 'react';
import { SwitchRow } from '../inputs/SwitchRow';
import { useFormField } from './useFormField';

interface FormSwitchProps {
  name: string;
  label: string;
  caption: string;
}

export function FormSwitch({ name, ...words }: FormSwitchProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow {...words} value={value} onChange={setValue} />;
}
