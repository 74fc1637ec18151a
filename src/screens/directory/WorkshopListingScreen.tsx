import {
  ActionButton,
  AppText,
  Banner,
  Column,
  ContactButtons,
  Hero,
  ItemRow,
  LabelledValue,
  Loaded,
  Panel,
  Row,
  ScrollBody,
  SectionHeading,
  TitledPage,
} from '@components';
import {
  bogotaInstant,
  formatPesos,
  formatPhone,
  formatPlace,
  priceOf,
  townCentredAt,
  type Listing,
  type WorkshopDay,
} from '@guaya/domain';
import { useBookableDays } from '@hooks/appointments/useBookableDays';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { isMissing } from '@hooks/data/isMissing';
import { useListing } from '@hooks/directory/useDirectory';
import { useServiceLabel } from '@hooks/workshops/useWorkshopLabels';
import type { RouteProps } from '@navigation/types';
import { WorkshopLogo } from '@screens/media/WorkshopLogo';
import { SpotMap } from '@screens/workshops/SpotMap';
import { colors, sizes } from '@theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OpeningOnHero } from './OpeningLine';
import { UnlistedState } from './UnlistedState';
import { WeekHours } from './WeekHours';

function ListingHero({ listing }: { listing: Listing }): ReactNode {
  return (
    <Hero>
      <Row gap="cards">
        <WorkshopLogo onBrand name={listing.name} logoKey={listing.logoKey} />
        <Column fill>
          <AppText variant="figure" color="onBrand">
            {listing.name}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {formatPlace(listing)}
          </AppText>
        </Column>
      </Row>
      <OpeningOnHero listing={listing} />
    </Hero>
  );
}

function NextSlot({
  days,
  onBook,
}: {
  days: WorkshopDay[];
  onBook(start: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const next = days.find(({ freeTimes }) => freeTimes.length > 0);
  if (!next) {
    return <Banner message={t('directory.listing.noSlots')} />;
  }
  const start = bogotaInstant(next.day, next.freeTimes[0]);
  return (
    <Panel>
      <ItemRow
        icon={CalendarCheck}
        tone="success"
        title={t('directory.listing.nextSlot')}
        caption={dates.dayAndTime(start)}
        onPress={() => onBook(start)}
      />
    </Panel>
  );
}

function StartingPrice({ price }: { price: number | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    price !== undefined && (
      <AppText variant="caption">
        {t('directory.priceFrom', { price: formatPesos(price) })}
      </AppText>
    )
  );
}

function Services({
  services,
  prices,
}: Pick<Listing, 'services' | 'prices'>): ReactNode {
  const { t } = useTranslation();
  const serviceLabel = useServiceLabel();
  return (
    <>
      <SectionHeading title={t('directory.listing.services')} />
      <Panel>
        <Row wrap gap="cards">
          {services.map(service => (
            <Row key={service} gap="tiny" style={styles.service}>
              <Check size={sizes.icon} color={colors.success} />
              <Column fill>
                <AppText variant="strong">{serviceLabel(service)}</AppText>
                <StartingPrice price={priceOf(prices, service)} />
              </Column>
            </Row>
          ))}
        </Row>
      </Panel>
    </>
  );
}

function Whereabouts({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      {townCentredAt(listing) ? (
        <Banner message={t('directory.listing.approximate')} />
      ) : (
        <SpotMap title={listing.name} spot={listing} />
      )}
      <LabelledValue
        label={t('workshops.address')}
        value={formatPlace(listing)}
      />
      <LabelledValue
        label={t('workshops.phone')}
        value={formatPhone(listing.phone)}
      />
    </Panel>
  );
}

export function WorkshopListingScreen({
  route,
  navigation,
}: RouteProps<'WorkshopListing'>): ReactNode {
  const { t } = useTranslation();
  const { workshopId, distance } = route.params;
  const read = useListing(workshopId);
  const days = useBookableDays(workshopId);
  const book = (start?: string): void =>
    navigation.navigate('BookAppointment', { workshopId, start });

  if (isMissing(read) || isMissing(days)) {
    return (
      <TitledPage title={t('directory.listing.title')}>
        <UnlistedState />
      </TitledPage>
    );
  }
  return (
    <TitledPage
      title={t('directory.listing.title')}
      subtitle={distance}
      footer={
        read.data && (
          <Row>
            <ActionButton
              fill
              look="outline"
              label={t('directory.listing.inquire')}
              onPress={() => navigation.navigate('NewInquiry', { workshopId })}
            />
            <ActionButton
              fill
              label={t('directory.listing.book')}
              onPress={() => book()}
            />
          </Row>
        )
      }
    >
      <ScrollBody
        onRefresh={() => Promise.all([read.refetch(), days.refetch()])}
      >
        <Loaded read={read}>
          {listing => (
            <>
              <ListingHero listing={listing} />
              <ContactButtons
                phone={listing.phone}
                message={t('directory.listing.greeting', {
                  name: listing.name,
                })}
              />
              {days.data && <NextSlot days={days.data.items} onBook={book} />}
              {listing.services.length > 0 && (
                <Services services={listing.services} prices={listing.prices} />
              )}
              <SectionHeading title={t('directory.listing.hours')} />
              <WeekHours timetable={listing} />
              <SectionHeading title={t('directory.listing.where')} />
              <Whereabouts listing={listing} />
            </>
          )}
        </Loaded>
      </ScrollBody>
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  service: { flexGrow: 1, flexBasis: '40%' },
});
