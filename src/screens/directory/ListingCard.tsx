import { AppText, Column, Panel, Row } from '@components';
import {
  bogotaDay,
  formatDistance,
  formatPhone,
  formatPlace,
  openingAt,
  townCentredAt,
  weekdayOf,
  type Listing,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import {
  useHoursLabels,
  useServiceLabel,
} from '@hooks/workshops/useWorkshopLabels';
import { useNavigation } from '@react-navigation/native';
import { WorkshopLogo } from '@screens/media/WorkshopLogo';
import { colors } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { OpeningLine } from './OpeningLine';

const SMALL_ICON = 16;

function Detail({
  icon: Glyph,
  text,
}: {
  icon: LucideIcon;
  text: string;
}): ReactNode {
  return (
    <Row>
      <Glyph size={SMALL_ICON} color={colors.secondaryText} />
      <Column fill>
        <AppText variant="caption" numberOfLines={2}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

function Details({ listing }: { listing: Listing }): ReactNode {
  const serviceLabel = useServiceLabel();
  const hoursLabels = useHoursLabels();
  const now = useCurrentTime();
  const { services, hours, phone } = listing;
  const stretches = hours[weekdayOf(bogotaDay(now))];
  return (
    <Column gap="tiny">
      {openingAt(listing, now).state !== 'closedAllDay' && (
        <Detail icon={Clock} text={hoursLabels.stretches(stretches)} />
      )}
      {services.length > 0 && (
        <Detail icon={Wrench} text={services.map(serviceLabel).join(' · ')} />
      )}
      <Detail icon={Phone} text={formatPhone(phone)} />
    </Column>
  );
}

interface ListingCardProps {
  listing: Listing;
  /** Leaves out hours, services and phone, to stand over the map. */
  brief?: boolean;
}

export function ListingCard({ listing, brief }: ListingCardProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, logoKey, distanceKm } = listing;
  const lines = brief ? 1 : 3;
  const distance =
    distanceKm === null
      ? undefined
      : (townCentredAt(listing) ? '~' : '') + formatDistance(distanceKm);
  return (
    <Panel
      onPress={() =>
        navigation.navigate('WorkshopListing', { workshopId: id, distance })
      }
    >
      <Row gap="cards">
        <WorkshopLogo name={name} logoKey={logoKey} />
        <Column fill>
          <AppText variant="title" numberOfLines={lines}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={lines}>
            {formatPlace(listing)}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Column fill>
          <OpeningLine listing={listing} />
        </Column>
        <AppText variant="strong">{distance}</AppText>
      </Row>
      {!brief && <Details listing={listing} />}
    </Panel>
  );
}
