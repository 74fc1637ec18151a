import {
  ActionButton,
  IconButton,
  ItemRow,
  RowGroup,
  SectionHeading,
} from '@components';
import { formatMileage, type CareType, type Motorcycle } from '@guaya/domain';
import { useRemindersToday } from '@hooks/motorcycles/useMotorcycles';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareSetUpBanner } from './CareSetUpBanner';
import { RECORD_ICONS } from './looks';
import { ReminderRow } from './ReminderRow';

interface LogCareButtonProps {
  motorcycleId: string;
  type: CareType;
}

function LogCareButton({ motorcycleId, type }: LogCareButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      label={t(`motorcycles.care.log.${type}`)}
      onPress={() =>
        navigation.navigate('ServiceRecordForm', { motorcycleId, type })
      }
    />
  );
}

export function CareSection({
  motorcycle,
}: {
  motorcycle: Motorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useRemindersToday(motorcycle);
  const motorcycleId = motorcycle.id;
  return (
    <>
      <SectionHeading title={t('motorcycles.care.title')} />
      <CareSetUpBanner motorcycle={motorcycle} />
      <RowGroup>
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.type}
            reminder={reminder}
            trailing={
              <LogCareButton motorcycleId={motorcycleId} type={reminder.type} />
            }
          />
        ))}
        {!motorcycle.lastInspectionDate && (
          <ItemRow
            icon={RECORD_ICONS.inspection}
            title={t('motorcycles.types.inspection')}
            caption={t('motorcycles.care.unknown')}
            trailing={
              <LogCareButton motorcycleId={motorcycleId} type="inspection" />
            }
          />
        )}
        <ItemRow
          icon={BellRing}
          title={t('motorcycles.intervals.title')}
          caption={t('motorcycles.intervals.summary', {
            distance: formatMileage(motorcycle.oilIntervalKm),
            days: motorcycle.oilIntervalDays,
          })}
          onPress={() => navigation.navigate('CareIntervals', { motorcycleId })}
        />
      </RowGroup>
      {reminders.some(({ state }) => state !== 'ok') && (
        <ActionButton
          look="brand"
          icon={Wrench}
          label={t('motorcycles.care.findWorkshop')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true })
          }
        />
      )}
    </>
  );
}
