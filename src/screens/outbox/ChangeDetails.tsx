import { AppText, Column } from '@components';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { isConflict, type Change } from '@outbox/change';
import { definitionOf } from '@outbox/commands';
import type { Detail } from '@outbox/details';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function DetailRow({
  detail: { label, value, before },
  isContested,
}: {
  detail: Detail;
  isContested: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const typed = value ?? t('outbox.blank');
  return (
    <Column accessible>
      <AppText variant="label">{label}</AppText>
      <AppText variant="strong" selectable>
        {isContested ? t('outbox.yours', { value: typed }) : typed}
      </AppText>
      {(isContested || before !== null) && (
        <AppText color="secondaryText" selectable>
          {t(isContested ? 'outbox.theirs' : 'outbox.before', {
            value: before ?? t('outbox.blank'),
          })}
        </AppText>
      )}
    </Column>
  );
}

/** What was typed, field by field, beside what it replaces. */
export function ChangeDetails({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  return definitionOf(change)
    .details(change.payload, { t, dates })
    .map((detail, index) => (
      <DetailRow key={index} detail={detail} isContested={isConflict(change)} />
    ));
}
