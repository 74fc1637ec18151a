import {
  ActionButton,
  Banner,
  Column,
  ErrorLine,
  Loaded,
  useFormField,
} from '@components';
import {
  bogotaDay,
  bogotaInstant,
  type Day,
  type WorkshopDay,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useBookableDays } from '@hooks/appointments/useBookableDays';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip } from './DayStrip';
import { TimeGrid } from './TimeGrid';

interface NoFreeTimesProps {
  shown: WorkshopDay;
  /** The next day that has some. */
  next: Day | undefined;
  onShow(day: Day): void;
}

function NoFreeTimes({ shown, next, onShow }: NoFreeTimesProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const closureLabel = useClosureLabel();
  return (
    <Banner
      icon={CalendarOff}
      message={
        shown.closure
          ? closureLabel(shown.closure)
          : t('appointments.slots.none')
      }
    >
      {next && (
        <ActionButton
          look="outline"
          label={t('appointments.slots.goTo', {
            day: dates.day(next, 'brief'),
          })}
          onPress={() => onShow(next)}
        />
      )}
    </Banner>
  );
}

interface DaysProps {
  days: WorkshopDay[];
  initialDay: Day | undefined;
  /** The chosen slot's ISO instant, or an empty string. */
  value: string;
  onChange(start: string): void;
}

function DaysAndTimes({
  days,
  initialDay,
  value,
  onChange,
}: DaysProps): ReactNode {
  const [browsedDay, setBrowsedDay] = useState(initialDay);
  // A choice on a day that is out of sight could be booked by mistake.
  const browse = useCallback(
    (day: Day) => {
      setBrowsedDay(day);
      onChange('');
    },
    [onChange],
  );
  const wantedDay = value ? bogotaDay(value) : browsedDay;
  const withRoom = days.filter(({ freeTimes }) => freeTimes.length > 0);
  const shown =
    days.find(({ day }) => day === wantedDay) ?? withRoom[0] ?? days[0];

  return (
    shown && (
      <>
        <DayStrip days={days} selected={shown.day} onSelect={browse} />
        {shown.freeTimes.length > 0 ? (
          <TimeGrid
            times={shown.freeTimes}
            isChosen={time => bogotaInstant(shown.day, time) === value}
            onPress={time => onChange(bogotaInstant(shown.day, time))}
          />
        ) : (
          <NoFreeTimes
            shown={shown}
            next={withRoom.find(({ day }) => day > shown.day)?.day}
            onShow={browse}
          />
        )}
      </>
    )
  );
}

// Formik wakes every field on each keystroke.
const SteadyDaysAndTimes = memo(DaysAndTimes);

interface SlotPickerProps {
  workshopId: string;
  /** By default it opens on the first day with a free time. */
  initialDay?: Day;
}

/** The form's `start`: a strip of days over one day's free slots. Place it in a `Panel`. */
export function SlotPicker({
  workshopId,
  initialDay,
}: SlotPickerProps): ReactNode {
  const read = useBookableDays(workshopId);
  const { value, setValue, error } = useFormField<string>('start');
  return (
    <Column gap="cards">
      <Loaded read={read}>
        {({ items }) => (
          <SteadyDaysAndTimes
            days={items}
            initialDay={initialDay}
            value={value}
            onChange={setValue}
          />
        )}
      </Loaded>
      <ErrorLine error={error} />
    </Column>
  );
}
