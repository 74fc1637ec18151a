import { AppText, Column, ItemRow, Row } from '@components';
import { bogotaDay, openProposal, type Appointment } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import {
  useDayTitle,
  useOtherSideName,
} from '@hooks/appointments/useAppointmentLabels';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlateAndLine } from './PlateAndLine';
import { StageTag } from './StageTag';

/** When, with whom and what for. Place it in a `Panel`. */
export function AppointmentSummary({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const otherSideOf = useOtherSideName();
  const { start, motorcycle, reason, proposedBy } = appointment;
  const proposal = openProposal(appointment, useCurrentTime());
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
        {motorcycle && (
          <PlateAndLine plate={motorcycle.plate} model={motorcycle.model} />
        )}
      </Row>
      {proposal && (
        <ItemRow
          tone="attention"
          icon={CalendarClock}
          title={t(`appointments.proposal.title.${mine}.${proposedBy}`)}
          caption={dates.dayAndTime(proposal)}
        />
      )}
    </Column>
  );
}
