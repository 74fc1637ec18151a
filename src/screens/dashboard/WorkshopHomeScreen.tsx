import { Banner, Loaded, ScrollBody, TitledPage } from '@components';
import { AREAS, bogotaDay, inBogota } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useRuntime } from '@hooks/common/useRuntime';
import { useDashboard } from '@hooks/dashboard/useDashboard';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { WaitingBanner } from '@screens/appointments/WaitingBanner';
import { OrderSection } from '@screens/orders/OrderSection';
import { CustomerFinder } from '@screens/search/CustomerFinder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CounterActions } from './CounterActions';
import { FirstSteps } from './FirstSteps';
import { HomeTiles } from './HomeTiles';
import { NextAppointments } from './NextAppointments';
import { WorkshopHero } from './WorkshopHero';

function partOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = inBogota(now).hour();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function WorkshopHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const runtime = useRuntime();
  const { name, role, permissions } = useUser();
  const dashboard = useDashboard();
  const workshop = useOwnWorkshop();
  const isAdmin = role === 'admin';
  const now = useCurrentTime();
  const figuresDay = dashboard.data?.day;

  const body = (
    <ScrollBody onRefresh={() => runtime.refresh(AREAS)}>
      {figuresDay && figuresDay < bogotaDay(now) && (
        <Banner
          tone="attention"
          message={t('dashboard.fromEarlierDay', {
            day: dates.day(figuresDay, 'withWeekday'),
          })}
        />
      )}
      <Loaded read={dashboard}>
        {figures => <WorkshopHero workshop={workshop.data} figures={figures} />}
      </Loaded>
      {isAdmin && <WaitingBanner />}
      <CounterActions />
      {isAdmin && dashboard.data?.hasOrders === false && <FirstSteps />}
      {dashboard.data && <HomeTiles figures={dashboard.data} />}
      {isAdmin ? (
        <NextAppointments />
      ) : (
        <OrderSection
          title={t('orders.mine')}
          filter={{ status: 'open' }}
          whenEmpty={t('orders.noneAssigned')}
        />
      )}
    </ScrollBody>
  );

  return (
    <TitledPage
      title={t(`dashboard.greetings.${partOfDay(now)}`, {
        name: name.split(' ')[0],
      })}
      subtitle={dates.day(now.toISOString(), 'withWeekday')}
    >
      {permissions.canCreateOrders ? (
        <CustomerFinder>{body}</CustomerFinder>
      ) : (
        body
      )}
    </TitledPage>
  );
}
