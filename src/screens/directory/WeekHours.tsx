import { AppText, Row, RowGroup } from '@components';
import { hoursRuns, type Timetable } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import {
  useClosureLabel,
  useHoursLabels,
} from '@hooks/workshops/useWorkshopLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function HoursLine({
  when,
  hours,
}: {
  when: string;
  hours: string;
}): ReactNode {
  return (
    <Row accessible>
      <AppText variant="strong" style={styles.when}>
        {when}
      </AppText>
      <AppText style={styles.hours}>{hours}</AppText>
    </Row>
  );
}

/** The week's hours, then holidays and the closures to come. */
export function WeekHours({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const words = useHoursLabels();
  const closureLabel = useClosureLabel();
  const { hours, opensOnHolidays, closedDates } = timetable;
  return (
    <RowGroup>
      {hoursRuns(hours).map(run => (
        <HoursLine
          key={run.first}
          when={words.days(run)}
          hours={words.stretches(run.stretches)}
        />
      ))}
      <HoursLine
        when={t('directory.listing.holidays')}
        hours={t(
          opensOnHolidays
            ? 'directory.listing.usualHours'
            : 'workshops.hours.closed',
        )}
      />
      {closedDates.map(({ from, to, note }, index) => (
        <HoursLine
          key={index}
          when={[...new Set([from, to])]
            .map(day => dates.day(day, 'brief'))
            .join(' –\n')}
          hours={closureLabel({ kind: 'closedDates', note })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  when: { flex: 2 },
  hours: { flex: 3, textAlign: 'right' },
});
