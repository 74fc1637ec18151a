import { AppText, Row, StatusTag } from '@components';
import { openingAt, type Listing } from '@guaya/domain';
import { useCurrentTime } from '@hooks/currentTime';
import { useDateWords } from '@hooks/words';
import { useClosureWords } from '@hooks/workshopWords';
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
  const dates = useDateWords();
  const closureWords = useClosureWords();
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
        return closureWords(opening.closure);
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
