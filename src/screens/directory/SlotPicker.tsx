import {
  ActionButton,
  Banner,
  ChoiceChips,
  Column,
  ErrorLine,
  Loaded,
  useFormField,
} from '@components';
import {
  bogotaDay,
  bogotaTime,
  nearestFreeSlots,
  type Day,
  type WorkshopDay,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useBookableDays } from '@hooks/directory/useDirectory';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip } from './DayStrip';
import { FreeTimes, type SlotChoice } from './FreeTimes';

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
        shown.closure ? closureLabel(shown.closure) : t('directory.slots.none')
      }
    >
      {next && (
        <ActionButton
          look="outline"
          label={t('directory.slots.goTo', { day: dates.day(next, 'brief') })}
          onPress={() => onShow(next)}
        />
      )}
    </Banner>
  );
}

interface DaysProps extends SlotChoice {
  days: WorkshopDay[];
}

/** Draws nothing while the chosen slot is still free. */
function GoneNotice({ days, value, onChange }: DaysProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const chosenDay = bogotaDay(value);
  const isFree = days
    .find(({ day }) => day === chosenDay)
    ?.freeTimes.includes(bogotaTime(value));
  const nearest = isFree ? [] : nearestFreeSlots(days, value, 3);
  return (
    nearest.length > 0 && (
      <Banner tone="attention" message={t('directory.slots.gone')}>
        <ChoiceChips
          wrap
          choices={nearest.map(start => ({
            value: start,
            label: dates.dayAndTime(start, 'brief'),
          }))}
          selected={null}
          onPress={onChange}
        />
      </Banner>
    )
  );
}

function DaysAndTimes({ days, value, onChange }: DaysProps): ReactNode {
  const [browsedDay, setBrowsedDay] = useState<Day>();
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
        {value !== '' && (
          <GoneNotice days={days} value={value} onChange={onChange} />
        )}
        <DayStrip days={days} selected={shown.day} onSelect={browse} />
        {shown.freeTimes.length > 0 ? (
          <FreeTimes shown={shown} value={value} onChange={onChange} />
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
  /** The form's field, which holds an ISO instant or an empty string. */
  name: string;
  workshopId: string;
}

/** A strip of days over one day's free slots. Place it in a `Panel` or `Sheet`. */
export function SlotPicker({ name, workshopId }: SlotPickerProps): ReactNode {
  const read = useBookableDays(workshopId);
  const { value, setValue, error } = useFormField<string>(name);
  return (
    <Column gap="cards">
      <Loaded read={read}>
        {({ items }) => (
          <SteadyDaysAndTimes days={items} value={value} onChange={setValue} />
        )}
      </Loaded>
      <ErrorLine error={error} />
    </Column>
  );
}
