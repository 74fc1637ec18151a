import { ActionButton, Sheet } from '@components';
import { dateFormat } from '@i18n/dates';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { colors } from '@theme';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DayPickerProps } from '../types';
import { calendarDates, dayOnCalendar, dayWithin } from './calendarDates';

const MONDAY = 1;

function CalendarDialog(props: DayPickerProps): null {
  // The dialog would open again with every new callback.
  const [openedWith] = useState(props);

  useEffect(() => {
    const { value, min, max, labels, onClose } = openedWith;
    DateTimePickerAndroid.open({
      ...calendarDates(dayWithin(value, min, max), min, max),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => onClose(dayOnCalendar(date)),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [openedWith]);

  return null;
}

function CalendarSheet({
  value,
  min,
  max,
  language,
  labels,
  onClose,
}: DayPickerProps): ReactNode {
  const [day, setDay] = useState(dayWithin(value, min, max));
  return (
    <Sheet title={dateFormat(language).day(day)} onClose={() => onClose(null)}>
      <DateTimePicker
        {...calendarDates(day, min, max)}
        mode="date"
        display="inline"
        locale={language}
        accentColor={colors.brand}
        onValueChange={(_event, date) => setDay(dayOnCalendar(date))}
        style={styles.calendar}
      />
      <ActionButton label={labels.confirm} onPress={() => onClose(day)} />
    </Sheet>
  );
}

export const DayPicker =
  Platform.OS === 'android' ? CalendarDialog : CalendarSheet;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
