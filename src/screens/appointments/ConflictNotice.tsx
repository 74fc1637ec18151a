import { Banner } from '@components';
import { isStillToCome, obstacleOf, type Appointment } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function Obstacle({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const now = useCurrentTime();
  const { status, isClosedThen, isProposalClosed, isOverCapacity, rivals } =
    appointment;
  const obstacle =
    status === 'confirmed' && isClosedThen
      ? 'closed'
      : obstacleOf(appointment, now);

  if (obstacle) {
    const kind = isProposalClosed ? 'proposalClosed' : obstacle;
    return (
      <Banner
        tone="danger"
        message={t(`appointments.conflicts.${mine}.${kind}`)}
      />
    );
  }
  if (isOverCapacity) {
    return (
      <Banner
        tone="attention"
        message={t('appointments.conflicts.overCapacity')}
      />
    );
  }
  return (
    rivals > 0 && (
      <Banner
        tone="attention"
        icon={Users}
        message={t('appointments.rivals', { count: rivals })}
      />
    )
  );
}

/** What stands in the way of an appointment's time, and which other time was turned down. */
export function ConflictNotice({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { mine } = useViewerSide();
  const { turnedDownStart, proposedBy } = appointment;
  const isOpen = isStillToCome(appointment, useCurrentTime());
  const refusal =
    proposedBy === mine ? (`${mine}.turnedDown` as const) : 'turnedDownByMe';
  return (
    <>
      <Obstacle appointment={appointment} />
      {isOpen && turnedDownStart && (
        <Banner
          message={t(`appointments.conflicts.${refusal}`, {
            when: dates.dayAndTime(turnedDownStart),
          })}
        />
      )}
    </>
  );
}
