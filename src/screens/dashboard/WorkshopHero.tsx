import { AppText, Column, Hero, Row } from '@components';
import {
  formatNumber,
  type Dashboard,
  type OpenStatus,
  type Workshop,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { WorkshopLogo } from '@screens/media/WorkshopLogo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LONGEST_LARGE_NAME = 24;

const STAGES = [
  { name: 'waiting', statuses: ['received'] },
  { name: 'working', statuses: ['diagnosing', 'inProgress', 'waitingParts'] },
  { name: 'ready', statuses: ['ready'] },
] as const;

interface WorkshopHeroProps {
  workshop: Workshop | undefined;
  figures: Dashboard;
}

/** The workshop, and where the motorcycles in it stand. */
export function WorkshopHero({
  workshop,
  figures,
}: WorkshopHeroProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const isNameLong = workshop && workshop.name.length > LONGEST_LARGE_NAME;

  const countOf = (statuses: readonly OpenStatus[]): number =>
    statuses.reduce(
      (sum, status) => sum + (figures.openByStatus[status] ?? 0),
      0,
    );

  return (
    <Hero
      figures={STAGES.map(({ name, statuses }) => ({
        label: t(`dashboard.stages.${name}`),
        value: formatNumber(countOf(statuses)),
      }))}
    >
      <Row gap="cards">
        {workshop && (
          <WorkshopLogo
            onBrand
            name={workshop.name}
            logoKey={workshop.logoKey}
          />
        )}
        <Column fill>
          <AppText
            variant={isNameLong ? 'heading' : 'figure'}
            color="onBrand"
            numberOfLines={2}
          >
            {workshop?.name}
          </AppText>
          <AppText variant="strong" color="onBrandMuted">
            {t(isAdmin ? 'orders.inService' : 'orders.inMyCare', {
              count: figures.openOrders,
            })}
          </AppText>
        </Column>
      </Row>
    </Hero>
  );
}
