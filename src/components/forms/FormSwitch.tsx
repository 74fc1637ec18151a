import { OnOffRow, useFormField } from '@components';
import type { ReactNode } from 'react';

interface FormSwitchProps {
  name: string;
  label: string;
  caption: string;
}

export function FormSwitch({ name, ...words }: FormSwitchProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <OnOffRow {...words} value={value} onChange={setValue} />;
}
