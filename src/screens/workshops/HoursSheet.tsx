import {
  ActionButton,
  AppText,
  Column,
  IconButton,
  Labelled,
  Row,
  Sheet,
  SwitchRow,
} from '@components';
import {
  USUAL_HALF_DAY,
  WEEK,
  withLunchToggled,
  withTimeStepped,
  type HoursRun,
  type OpenStretch,
  type StretchEnd,
  type WeeklyHours,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
    <Row>
      <Column fill>
        <AppText variant="label">{label}</AppText>
      </Column>
      <IconButton
        icon={Minus}
        label={t('workshops.hours.earlier', { label })}
        disabled={!earlier}
        onPress={() => earlier && onChange(earlier)}
      />
      <Column fill>
        <AppText variant="heading" aria-live="polite" centered>
          {dates.time(stretches[at.index]?.[at.end] ?? '')}
        </AppText>
      </Column>
      <IconButton
        icon={Plus}
        label={t('workshops.hours.later', { label })}
        disabled={!later}
        onPress={() => later && onChange(later)}
      />
    </Row>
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

interface HoursSheetProps {
  run: HoursRun;
  onApply(changes: Partial<WeeklyHours>): void;
  onClose(): void;
}

/** Sets one day's hours, and the days of the week that keep them. */
export function HoursSheet({
  run,
  onApply,
  onClose,
}: HoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const [stretches, setStretches] = useState(run.stretches);
  const [days, setDays] = useState(
    WEEK.slice(WEEK.indexOf(run.first), WEEK.indexOf(run.last) + 1),
  );

  function apply(): void {
    onApply(Object.fromEntries(days.map(day => [day, stretches])));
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
          value={stretches.length > 0}
          onChange={isOpen => setStretches(isOpen ? USUAL_HALF_DAY : [])}
        />
        <OpenTimes stretches={stretches} onChange={setStretches} />
      </Column>
      <ActionButton
        label={t('common.done')}
        disabled={days.length === 0}
        onPress={apply}
      />
    </Sheet>
  );
}
