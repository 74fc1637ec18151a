import { AppText, Row, StatusTag } from '@components';
import { openingAt, type Listing } from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import type { ColorName } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Open or closed now, and when that changes. */
export function OpeningLine({
  listing,
  color,
}: {
  listing: Listing;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const closureLabel = useClosureLabel();
  const opening = openingAt(listing, useCurrentTime());
  const isOpen = opening.state === 'open';

  function detail(): string | null {
    switch (opening.state) {
      case 'open':
        return t('directory.opening.closes', {
          time: dates.time(opening.until),
        });
      case 'opensLater':
        return t('directory.opening.opens', { time: dates.time(opening.at) });
      case 'closedAllDay':
        return closureLabel(opening.closure);
      case 'closedForToday':
        return null;
    }
  }

  return (
    <Row>
      <StatusTag
        tone={isOpen ? 'success' : 'danger'}
        label={t(`directory.opening.${isOpen ? 'open' : 'closed'}`)}
      />
      <AppText variant="caption" color={color}>
        {detail()}
      </AppText>
    </Row>
  );
}
