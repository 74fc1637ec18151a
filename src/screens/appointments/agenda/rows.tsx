import { AppText, Column, PlateBadge, Row, Tappable } from '@components';
import type { AgendaEntry } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNavigation } from '@react-navigation/native';
import { colors, corners, depths, gaps, sizes } from '@theme';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StageTag } from '../StageTag';

export function EntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { id, start, name, plate, reason } = entry;
  return (
    <Tappable
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={styles.entry}
    >
      <Row spread wrap>
        <AppText variant="heading">{dates.time(start)}</AppText>
        <StageTag appointment={entry} />
      </Row>
      <Row gap="cards">
        <Column fill>
          <AppText variant="strong" numberOfLines={1}>
            {name ?? t('appointments.erasedPerson')}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {reason}
          </AppText>
        </Column>
        {plate && <PlateBadge plate={plate} />}
      </Row>
    </Tappable>
  );
}

/** Starts a booking for a caller or walk-in at this time. */
export function FreeSlot({
  start,
  compact,
}: {
  start: string;
  /** Stacked, for the week's strips. */
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  return (
    <Tappable
      aria-label={t('appointments.agenda.bookAt', {
        when: dates.dayAndTime(start),
      })}
      onPress={() =>
        navigation.navigate('FindCustomer', {
          next: { screen: 'CounterBooking', params: { start } },
        })
      }
      style={[styles.free, compact ? styles.stacked : styles.spread]}
    >
      <AppText variant="strong" color="secondaryText">
        {dates.time(start)}
      </AppText>
      <Row gap="tiny">
        <AppText variant="caption">{t('appointments.agenda.free')}</AppText>
        <Plus size={sizes.icon} color={colors.secondaryText} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: {
    ...depths.faint,
    gap: gaps.tiny,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.cards,
    borderRadius: corners.card,
    backgroundColor: colors.surface,
  },
  free: {
    alignItems: 'center',
    borderRadius: corners.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  spread: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: gaps.gutter,
  },
  stacked: { justifyContent: 'center', padding: gaps.small },
});
