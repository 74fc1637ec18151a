import { AppText, Column } from '@components';
import type { DayLoad } from '@guaya/domain';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import { colors, corners } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** How full a day is, in words and as a bar. */
export function LoadBar({ load }: { load: DayLoad }): ReactNode {
  const { t } = useTranslation();
  const closureLabel = useClosureLabel();
  const { closure, places, booked, requested } = load;
  const counts = [
    closure
      ? closureLabel(closure)
      : t('appointments.agenda.bookedOf', { booked, count: places }),
    closure && booked > 0 && t('appointments.agenda.booked', { count: booked }),
    requested > 0 && t('appointments.agenda.requested', { count: requested }),
  ];
  return (
    <Column fill gap="tiny">
      <AppText variant="caption">{counts.filter(Boolean).join(' · ')}</AppText>
      {!closure && (
        <View aria-hidden style={styles.bar}>
          <View style={[styles.booked, { flexGrow: booked }]} />
          <View style={[styles.requested, { flexGrow: requested }]} />
          <View
            style={{ flexGrow: Math.max(0, places - booked - requested) }}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 8,
    borderRadius: corners.round,
    overflow: 'hidden',
    backgroundColor: colors.onBrandMuted,
  },
  booked: { backgroundColor: colors.brand },
  requested: { backgroundColor: colors.action },
});
