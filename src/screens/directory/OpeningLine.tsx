import { AppText, Row, StatusTag } from '@components';
import { openingAt, type Listing, type Opening } from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import {
  useClosureLabel,
  useUpcomingLabel,
} from '@hooks/workshops/useWorkshopLabels';
import { tones, type ToneName } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface OpeningWords {
  tone: ToneName;
  status: string;
  /** When that changes. */
  change: string | null;
}

function useOpeningWords(opening: Opening, now: Date): OpeningWords {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const upcomingLabel = useUpcomingLabel();

  if (opening.state === 'closed') {
    return {
      tone: 'danger',
      status: t('directory.opening.closed.status'),
      change:
        opening.opensAt &&
        t('directory.opening.closed.change', {
          when: upcomingLabel(opening.opensAt, now),
        }),
    };
  }
  return {
    tone: opening.state === 'atLunch' ? 'attention' : 'success',
    status: t(`directory.opening.${opening.state}.status`),
    change: t(`directory.opening.${opening.state}.change`, {
      time: dates.time(opening.until),
    }),
  };
}

/** Open or closed now, and when that changes, for a card. */
export function OpeningLine({
  listing,
  now,
}: {
  listing: Listing;
  now: Date;
}): ReactNode {
  const { tone, status, change } = useOpeningWords(
    openingAt(listing, now),
    now,
  );
  return (
    <AppText variant="caption">
      <AppText variant="caption" color={tones[tone].ink}>
        {status}
      </AppText>
      {change && ` · ${change}`}
    </AppText>
  );
}

/** The same for a hero, which also has room for why it is shut. */
export function OpeningOnHero({ listing }: { listing: Listing }): ReactNode {
  const closureLabel = useClosureLabel();
  const now = useCurrentTime();
  const opening = openingAt(listing, now);
  const { tone, status, change } = useOpeningWords(opening, now);
  return (
    <>
      <Row>
        <StatusTag tone={tone} label={status} />
        <AppText variant="caption" color="onBrandMuted">
          {change}
        </AppText>
      </Row>
      {opening.state === 'closed' && opening.closure && (
        <AppText variant="caption" color="onBrandMuted">
          {closureLabel(opening.closure)}
        </AppText>
      )}
    </>
  );
}
