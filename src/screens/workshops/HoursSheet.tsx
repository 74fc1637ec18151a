import { ActionButton, Column, Labelled, Sheet, SwitchRow } from '@components';
import {
  WEEK,
  withLunchToggled,
  withTimeStepped,
  type HoursRun,
  type OpenStretch,
  type StretchEnd,
  type Weekday,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from './Stepper';
import { WeekdayToggles } from './WeekdayToggles';

interface DayProps {
  stretches: OpenStretch[];
  onChange(stretches: OpenStretch[]): void;
}

function TimeStepper({
  label,
  at,
  stretches,
  onChange,
}: DayProps & { label: string; at: StretchEnd }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const earlier = withTimeStepped(stretches, at, -1);
  const later = withTimeStepped(stretches, at, 1);
  return (
    <Stepper
      label={label}
      value={dates.time(stretches[at.index]?.[at.end] ?? '')}
      down={{
        label: t('workshops.hours.earlier', { label }),
        onPress: earlier && (() => onChange(earlier)),
      }}
      up={{
        label: t('workshops.hours.later', { label }),
        onPress: later && (() => onChange(later)),
      }}
    />
  );
}

function OpenTimes(day: DayProps): ReactNode {
  const { t } = useTranslation();
  const { stretches, onChange } = day;
  const lastIndex = stretches.length - 1;
  const lunchToggled = withLunchToggled(stretches);
  return (
    <>
      {lunchToggled && (
        <SwitchRow
          label={t('workshops.hours.hasBreak')}
          value={stretches.length > 1}
          onChange={() => onChange(lunchToggled)}
        />
      )}
      {stretches.map((_, index) => (
        <Fragment key={index}>
          <TimeStepper
            {...day}
            at={{ index, end: 'from' }}
            label={t(`workshops.hours.${index === 0 ? 'opens' : 'breakTo'}`)}
          />
          <TimeStepper
            {...day}
            at={{ index, end: 'to' }}
            label={t(
              `workshops.hours.${index === lastIndex ? 'closes' : 'breakFrom'}`,
            )}
          />
        </Fragment>
      ))}
    </>
  );
}

export interface HoursChoice {
  days: Weekday[];
  isOpen: boolean;
  stretches: OpenStretch[];
}

interface HoursSheetProps {
  run: HoursRun;
  /** The hours that the run has, or gets by being switched on. */
  whenOpen: OpenStretch[];
  onApply(choice: HoursChoice): void;
  onClose(): void;
}

/** Sets one day's hours, and the days of the week that keep them. */
export function HoursSheet({
  run,
  whenOpen,
  onApply,
  onClose,
}: HoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const [stretches, setStretches] = useState(whenOpen);
  const [isOpen, setOpen] = useState(run.stretches.length > 0);
  const [days, setDays] = useState(
    WEEK.slice(WEEK.indexOf(run.first), WEEK.indexOf(run.last) + 1),
  );

  function apply(): void {
    onApply({ days, isOpen, stretches });
    onClose();
  }

  return (
    <Sheet title={t('workshops.hours.edit')} onClose={onClose}>
      <Labelled label={t('workshops.hours.appliesTo')}>
        <WeekdayToggles days={days} onChange={setDays} />
      </Labelled>
      <Column gap="tiny">
        <SwitchRow
          label={t('workshops.hours.isOpen')}
          value={isOpen}
          onChange={setOpen}
        />
        {isOpen && <OpenTimes stretches={stretches} onChange={setStretches} />}
      </Column>
      <ActionButton
        label={t('common.done')}
        disabled={days.length === 0}
        onPress={apply}
      />
    </Sheet>
  );
}
