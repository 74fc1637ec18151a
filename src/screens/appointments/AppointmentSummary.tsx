import { AppText, Column, PlateBadge, Row } from '@components';
import { bogotaDay, type Appointment } from '@guaya/domain';
import {
  useDayTitle,
  useOtherSideName,
} from '@hooks/appointments/useAppointmentLabels';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { ReactNode } from 'react';
import { StageTag } from './StageTag';

/** When, with whom and what for. Place it in a `Panel`. */
export function AppointmentSummary({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const otherSideOf = useOtherSideName();
  const { start, motorcycle, reason } = appointment;
  return (
    <Column gap="small">
      <Row spread wrap>
        <Column>
          <AppText variant="caption">{dayTitle(bogotaDay(start))}</AppText>
          <AppText variant="figure">{dates.time(start)}</AppText>
        </Column>
        <StageTag appointment={appointment} />
      </Row>
      <Row gap="cards">
        <Column fill>
          <AppText variant="title" numberOfLines={2}>
            {otherSideOf(appointment)}
          </AppText>
          <AppText color="secondaryText" numberOfLines={2}>
            {reason}
          </AppText>
        </Column>
        {motorcycle && <PlateBadge plate={motorcycle.plate} />}
      </Row>
    </Column>
  );
}
