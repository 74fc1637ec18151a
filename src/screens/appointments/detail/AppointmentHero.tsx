import { AppText, Column, Hero, PlateBadge, Row } from '@components';
import { bogotaDay, motorcycleName } from '@guaya/domain';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { ReactNode } from 'react';
import { StageTag } from '../StageTag';
import type { PartProps } from './types';

export function AppointmentHero({ appointment }: PartProps): ReactNode {
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const { start, motorcycle } = appointment;
  return (
    <Hero>
      <Column>
        <Row spread wrap>
          <AppText variant="headline" color="onBrand">
            {dates.time(start)}
          </AppText>
          <StageTag appointment={appointment} />
        </Row>
        <AppText variant="heading" color="onBrand">
          {dayTitle(bogotaDay(start), 'withWeekday')}
        </AppText>
      </Column>
      {motorcycle && (
        <Row>
          <PlateBadge plate={motorcycle.plate} />
          <AppText variant="strong" color="onBrandMuted">
            {motorcycleName(motorcycle)}
          </AppText>
        </Row>
      )}
    </Hero>
  );
}
