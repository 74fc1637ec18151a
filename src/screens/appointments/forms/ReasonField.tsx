import { FormPhrases, Panel, type LabelProps } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ReasonFieldProps extends LabelProps {
  /** Which of the catalogue's lists of common reasons to offer. */
  common: 'visit' | 'decline' | 'owner' | 'workshop';
}

/** The form's `reason`, with the common ones as chips. */
export function ReasonField({
  common,
  ...labels
}: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();

  const reasons = t(`appointments.reasons.${common}`, { returnObjects: true });
  return (
    <Panel>
      <FormPhrases name="reason" phrases={reasons} {...labels} />
    </Panel>
  );
}
