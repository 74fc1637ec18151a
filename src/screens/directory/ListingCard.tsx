import { AppText, Column, Panel, Row } from '@components';
import {
  formatDistance,
  formatPesos,
  formatPhone,
  formatPlace,
  priceOf,
  townCentredAt,
  type FoundListing,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { isPlace, type Origin } from '@hooks/directory/useDirectoryOrigin';
import {
  useServiceLabel,
  useUpcomingLabel,
} from '@hooks/workshops/useWorkshopLabels';
import { useNavigation } from '@react-navigation/native';
import { WorkshopLogo } from '@screens/media/WorkshopLogo';
import { colors, corners, gaps } from '@theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OpeningLine } from './OpeningLine';

const SMALL_ICON = 16;

interface ListingCardProps {
  listing: FoundListing;
  /** What its distance was measured from. */
  origin: Origin | null | undefined;
}

function useDistanceLabel({
  listing,
  origin,
}: ListingCardProps): string | undefined {
  const { t } = useTranslation();
  if (listing.distanceKm === null) {
    return undefined;
  }
  const distance =
    (townCentredAt(listing) ? '~' : '') + formatDistance(listing.distanceKm);
  return isPlace(origin)
    ? t('directory.card.fromPlace', {
        distance,
        place: origin.address ?? origin.city,
      })
    : t('directory.card.fromYou', { distance });
}

/** What decides between workshops: how soon, and for how much. */
function Offer({
  listing,
  now,
}: {
  listing: FoundListing;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  const upcomingLabel = useUpcomingLabel();
  const { nextFreeAt, prices, matchedService } = listing;
  const price = priceOf(prices, matchedService);
  // Offline, a list may be older than its free times.
  const isAhead = nextFreeAt !== null && new Date(nextFreeAt) > now;
  const ink = isAhead ? 'text' : 'secondaryText';

  return (
    <Row spread wrap gap="tiny" style={styles.offer}>
      <Row gap="tiny" style={styles.shrinking}>
        <CalendarCheck size={SMALL_ICON} color={colors[ink]} />
        <AppText variant="caption" color={ink}>
          {isAhead
            ? t('directory.card.nextFree', {
                when: upcomingLabel(nextFreeAt, now),
              })
            : t(`directory.card.${nextFreeAt ? 'seeFree' : 'noneFree'}`)}
        </AppText>
      </Row>
      {price !== undefined && (
        <AppText variant="caption" color="text">
          {t('directory.priceFrom', { price: formatPesos(price) })}
        </AppText>
      )}
    </Row>
  );
}

export function ListingCard(props: ListingCardProps): ReactNode {
  const navigation = useNavigation();
  const serviceLabel = useServiceLabel();
  const now = useCurrentTime();
  const distance = useDistanceLabel(props);
  const { listing } = props;
  const { id, name, logoKey, matchedService } = listing;
  const services = matchedService ? [matchedService] : listing.services;

  return (
    <Panel
      style={styles.card}
      onPress={() =>
        navigation.navigate('WorkshopListing', { workshopId: id, distance })
      }
    >
      <Row>
        <WorkshopLogo name={name} logoKey={logoKey} />
        <Column fill>
          <AppText variant="title" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {formatPlace(listing)}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Column fill>
          <OpeningLine listing={listing} now={now} />
        </Column>
        <AppText variant="caption">{formatPhone(listing.phone)}</AppText>
      </Row>
      <Row>
        <Column fill>
          <AppText variant="caption" numberOfLines={1}>
            {services.map(serviceLabel).join(' · ')}
          </AppText>
        </Column>
        <AppText
          variant="caption"
          color="text"
          numberOfLines={1}
          style={styles.distance}
        >
          {distance}
        </AppText>
      </Row>
      <Offer listing={listing} now={now} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Tight enough for three cards to be compared on a small phone.
  card: {
    gap: 2,
    paddingHorizontal: gaps.cards,
    paddingTop: gaps.small,
    paddingBottom: 0,
  },
  distance: { maxWidth: '60%' },
  shrinking: { flexShrink: 1 },
  offer: {
    marginTop: gaps.tiny,
    marginHorizontal: -gaps.cards,
    paddingHorizontal: gaps.cards,
    paddingVertical: 5,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    backgroundColor: colors.actionWash,
  },
});
