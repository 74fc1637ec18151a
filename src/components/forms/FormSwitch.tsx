import type { ReactNode } from 'react';
import { OnOffRow } from '../inputs/OnOffRow';
import { useFormField } from './useFormField';

interface FormSwitchProps {
  name: string;
  label: string;
  caption: string;
}

export function FormSwitch({ name, ...words }: FormSwitchProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <OnOffRow {...words} value={value} onChange={setValue} />;
}
