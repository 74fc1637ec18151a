import {
  ActionButton,
  AppText,
  Column,
  Panel,
  PlateBadge,
  Row,
  Tappable,
  UnsentTag,
} from '@components';
import {
  mostPressingCare,
  motorcycleName,
  type Motorcycle,
} from '@guaya/domain';
import { useRemindersToday } from '@hooks/motorcycles/useMotorcycles';
import { useServiceRecords } from '@hooks/motorcycles/useServiceRecords';
import { mileageLabel } from '@i18n/care';
import { useNavigation } from '@react-navigation/native';
import { colors, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareSetUpBanner } from './CareSetUpBanner';
import { HealthTag } from './HealthTag';
import { InServiceRow } from './InServiceRow';
import { ReminderRow } from './ReminderRow';

export function GarageCard({
  motorcycle,
}: {
  motorcycle: Motorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: motorcycleId, plate, brand, model, year, currentKm } = motorcycle;
  const nextDue = mostPressingCare(useRemindersToday(motorcycle));
  // Puts the history on the phone, so that even its first opening works offline.
  useServiceRecords(motorcycleId);

  return (
    <Panel>
      <Tappable
        onPress={() => navigation.navigate('Motorcycle', { motorcycleId })}
      >
        <Column gap="cards">
          <Row spread wrap>
            <PlateBadge plate={plate} />
            <HealthTag motorcycle={motorcycle} />
          </Row>
          <Column>
            <AppText variant="heading">
              {motorcycleName({ brand, model })}
            </AppText>
            <AppText variant="caption">
              {[year, mileageLabel(t, currentKm)].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <UnsentTag id={motorcycleId} />
          {motorcycle.inService && (
            <InServiceRow inService={motorcycle.inService} />
          )}
          {nextDue && (
            <ReminderRow
              reminder={nextDue}
              trailing={
                <ChevronRight size={sizes.icon} color={colors.outline} />
              }
            />
          )}
        </Column>
      </Tappable>
      <CareSetUpBanner motorcycle={motorcycle} />
      {currentKm !== null && (
        <ActionButton
          look="outline"
          icon={Gauge}
          label={t('motorcycles.mileage.update')}
          onPress={() => navigation.navigate('Mileage', { motorcycleId })}
        />
      )}
    </Panel>
  );
}
