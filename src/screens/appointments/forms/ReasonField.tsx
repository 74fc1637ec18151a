import {
  ChoiceChips,
  FormText,
  Panel,
  useFormField,
  type LabelProps,
} from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const SEPARATOR = ', ';

interface ReasonFieldProps extends LabelProps {
  /** Which of the catalogue's lists of common reasons to offer. */
  common: 'visit' | 'decline' | 'owner' | 'workshop';
}

/** The form's `reason`: free text, which each chip adds its words to or takes them from. */
export function ReasonField({
  common,
  ...labels
}: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>('reason');
  const reasons = t(`appointments.reasons.${common}`, { returnObjects: true });
  const phrases = value.trim().split(SEPARATOR).filter(Boolean);

  function toggle(reason: string): void {
    const others = phrases.filter(phrase => phrase !== reason);
    const next = phrases.includes(reason) ? others : [...phrases, reason];
    setValue(next.join(SEPARATOR));
  }

  return (
    <Panel>
      <ChoiceChips
        wrap
        choices={reasons.map(reason => ({ value: reason, label: reason }))}
        selected={phrases}
        onPress={toggle}
      />
      <FormText name="reason" kind="paragraph" {...labels} />
    </Panel>
  );
}
