import { AppText, Banner, Row, Tappable, useFormField } from '@components';
import {
  bogotaDay,
  bogotaTime,
  isStillToCome,
  nearestFreeSlots,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useAppointments } from '@hooks/appointments/useAppointments';
import { useBookableDays } from '@hooks/appointments/useBookableDays';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors, corners } from '@theme';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const MOST_OFFERED = 3;

function NearestTimes({
  starts,
  onChoose,
}: {
  starts: string[];
  onChoose(start: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  return (
    <Banner tone="attention" message={t('appointments.slots.gone')}>
      <Row>
        {starts.map(start => (
          <Tappable
            key={start}
            aria-label={dates.dayAndTime(start, 'brief')}
            onPress={() => onChoose(start)}
            style={styles.offer}
          >
            <AppText variant="caption">{dates.day(start, 'brief')}</AppText>
            <AppText variant="strong">{dates.time(start)}</AppText>
          </Tappable>
        ))}
      </Row>
    </Banner>
  );
}

interface SlotAdviceProps {
  workshopId: string;
  /** An owner's motorcycle, when it is not the form's `motorcycleId`. */
  motorcycleId?: string | null;
}

/** Asking two workshops is allowed, since either may say no. */
function ClashWarning({
  workshopId,
  motorcycleId,
}: SlotAdviceProps): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<{
    start: string;
    motorcycleId?: string;
  }>();
  const now = useCurrentTime();
  const clash = useAppointments({ view: 'upcoming' }).data?.find(
    other =>
      other.start === values.start &&
      other.motorcycleId === (motorcycleId ?? values.motorcycleId) &&
      other.workshopId !== workshopId &&
      isStillToCome(other, now),
  );
  return (
    clash && (
      <Banner
        tone="attention"
        message={t('appointments.slots.clash', { name: clash.workshop.name })}
      />
    )
  );
}

/** For a form's footer: what to know of the chosen `start` before sending it. */
export function SlotAdvice(props: SlotAdviceProps): ReactNode {
  const { mine } = useViewerSide();
  const { isSubmitting } = useFormikContext();
  const { value, setValue } = useFormField<string>('start');
  const days = useBookableDays(props.workshopId).data?.items ?? [];
  if (value === '') {
    return null;
  }
  const isFree = days
    .find(({ day }) => day === bogotaDay(value))
    ?.freeTimes.includes(bogotaTime(value));
  const nearest =
    isFree || isSubmitting ? [] : nearestFreeSlots(days, value, MOST_OFFERED);
  if (nearest.length > 0) {
    return <NearestTimes starts={nearest} onChoose={setValue} />;
  }
  return mine === 'owner' && <ClashWarning {...props} />;
}

const styles = StyleSheet.create({
  offer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
