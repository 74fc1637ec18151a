import {
  AppText,
  Column,
  Panel,
  Row,
  TimelineItem,
  UnsentTag,
} from '@components';
import {
  formatMileage,
  formatPesos,
  RECORD_TYPES,
  type ServiceRecord,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { recordTypeLabel } from '@i18n/care';
import { useNavigation } from '@react-navigation/native';
import { colors, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS } from './looks';

interface HistoryEntryProps {
  record: ServiceRecord;
  isLast: boolean;
}

/** A record on the timeline. Only the owner's own open for editing. */
export function HistoryEntry({ record, isLast }: HistoryEntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { id, motorcycleId, date, km, cost, notes, workshopName } = record;
  const knownType = RECORD_TYPES.find(type => type === record.type);
  const isManual = record.source === 'manual';

  function edit(): void {
    navigation.navigate('ServiceRecordForm', { motorcycleId, recordId: id });
  }

  return (
    <TimelineItem
      icon={RECORD_ICONS[knownType ?? 'other']}
      tone={isManual ? 'neutral' : 'success'}
      isLast={isLast}
    >
      <Panel onPress={isManual ? edit : undefined}>
        <Row>
          <Column fill gap="tiny">
            <AppText variant="caption">{`${dates.day(date, 'short')} · ${formatMileage(km)}`}</AppText>
            <AppText variant="title">{recordTypeLabel(t, record.type)}</AppText>
            {notes ? <AppText>{notes}</AppText> : null}
            {cost > 0 && (
              <AppText variant="strong">{formatPesos(cost)}</AppText>
            )}
            {workshopName && (
              <AppText variant="caption" color="successText">
                {t('motorcycles.history.byWorkshop', { workshopName })}
              </AppText>
            )}
            <UnsentTag id={id} />
          </Column>
          {isManual && (
            <ChevronRight size={sizes.icon} color={colors.outline} />
          )}
        </Row>
      </Panel>
    </TimelineItem>
  );
}
