import { AppText, IconButton, Row, Tappable } from '@components';
import { mondayOf, plusDays, WEEK, type Day } from '@guaya/domain';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useLanguage } from '@hooks/common/useLanguage';
import { useDevice } from '@hooks/common/useRuntime';
import { colors, corners, gaps, sizes } from '@theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface DayStepperProps {
  step: 'day' | 'week';
  day: Day;
  today: Day;
  onChange(day: Day): void;
}

function Period({ step, day, onChange }: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useDevice();
  const language = useLanguage();
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const [isPicking, setPicking] = useState(false);
  const title =
    step === 'day'
      ? dayTitle(day)
      : t('appointments.agenda.week.of', {
          day: dates.day(mondayOf(day), 'short'),
        });

  return (
    <>
      <Tappable
        aria-label={t('common.chooseDay')}
        aria-valuetext={title}
        onPress={() => setPicking(true)}
        style={styles.period}
      >
        <AppText variant="strong">{title}</AppText>
        <ChevronDown size={sizes.icon} color={colors.secondaryText} />
      </Tappable>
      {isPicking && (
        <DayPicker
          value={day}
          language={language}
          labels={{ confirm: t('common.done'), cancel: t('common.cancel') }}
          onClose={picked => {
            setPicking(false);
            onChange(picked ?? day);
          }}
        />
      )}
    </>
  );
}

/** Moves the agenda a day or a week at a time, to any date, or back to today. */
export function DayStepper(props: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const { step, day, today, onChange } = props;
  const days = step === 'day' ? 1 : WEEK.length;
  const showsToday =
    step === 'day' ? day === today : mondayOf(day) === mondayOf(today);
  return (
    <Row gap="tiny">
      <Period {...props} />
      {!showsToday && (
        <Tappable onPress={() => onChange(today)} style={styles.today}>
          <AppText variant="strong">{t('appointments.agenda.today')}</AppText>
        </Tappable>
      )}
      <IconButton
        icon={ChevronLeft}
        label={t(`appointments.agenda.${step}.previous`)}
        onPress={() => onChange(plusDays(day, -days))}
      />
      <IconButton
        icon={ChevronRight}
        label={t(`appointments.agenda.${step}.next`)}
        onPress={() => onChange(plusDays(day, days))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  period: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tiny,
  },
  today: {
    justifyContent: 'center',
    paddingHorizontal: gaps.cards,
    borderRadius: corners.round,
    backgroundColor: colors.brandWash,
  },
});
