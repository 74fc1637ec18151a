import { AppText, Column } from '@components';
import { holdsSlot, type AgendaDay, type AgendaSlot } from '@guaya/domain';
import { colors, corners } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function colorOf({ entries }: AgendaSlot): string {
  if (entries.length === 0) {
    return colors.onBrandMuted;
  }
  return entries.some(holdsSlot) ? colors.brand : colors.action;
}

/** How full a day is, in words and as a bar with a mark for each slot. */
export function DayTally({ agendaDay }: { agendaDay: AgendaDay }): ReactNode {
  const { t } = useTranslation();
  const { slots, booked, requested } = agendaDay;
  const free = slots.filter(({ entries }) => entries.length === 0);
  const counts = [
    t('appointments.agenda.booked', { count: booked.length }),
    requested.length > 0 &&
      t('appointments.agenda.requested', { count: requested.length }),
    free.length > 0 &&
      t('appointments.agenda.freeSlots', { count: free.length }),
  ];
  return (
    <Column gap="tiny">
      <AppText variant="caption">{counts.filter(Boolean).join(' · ')}</AppText>
      <View aria-hidden style={styles.bar}>
        {slots.map(slot => (
          <View
            key={slot.start}
            style={[styles.mark, { backgroundColor: colorOf(slot) }]}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  mark: { flex: 1, maxWidth: 20, height: 6, borderRadius: corners.round },
});
