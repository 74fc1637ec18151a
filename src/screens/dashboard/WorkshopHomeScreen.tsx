import { Banner, Loaded, ScrollBody, TitledPage } from '@components';
import {
  AREAS,
  bogotaDay,
  firstName,
  inBogota,
  isAdmitted,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useRuntime } from '@hooks/common/useRuntime';
import { useDashboard } from '@hooks/dashboard/useDashboard';
import { useShareWorkshop } from '@hooks/workshops/useShareWorkshop';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { AgendaAlerts } from '@screens/appointments/AgendaAlerts';
import { RemindTomorrowRow } from '@screens/appointments/RemindTomorrowRow';
import { OrderSection } from '@screens/orders/OrderSection';
import { NotificationsBlockedBanner } from '@screens/profile/NotificationsBlockedBanner';
import { CustomerFinder } from '@screens/search/CustomerFinder';
import Share2 from 'lucide-react-native/icons/share-2';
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
  const user = useUser();
  const share = useShareWorkshop();
  const dashboard = useDashboard();
  const workshop = useOwnWorkshop().data;
  const isAdmin = user.role === 'admin';
  const hasAgenda = user.permissions.canManageAppointments;
  const hasBook = isAdmitted(user, 'book');
  const now = useCurrentTime();
  const figuresDay = dashboard.data?.day;

  const body = (
    <ScrollBody onRefresh={() => runtime.refresh(AREAS)}>
      {hasBook && <CounterActions />}
      {hasAgenda && (
        <>
          <NextAppointments />
          <AgendaAlerts />
          <RemindTomorrowRow />
          <NotificationsBlockedBanner />
        </>
      )}
      {isAdmin && dashboard.data?.hasOrders === false && <FirstSteps />}
      {figuresDay && figuresDay < bogotaDay(now) && (
        <Banner
          tone="attention"
          message={t('dashboard.fromEarlierDay', {
            day: dates.day(figuresDay, 'withWeekday'),
          })}
        />
      )}
      <Loaded read={dashboard}>
        {figures => <WorkshopHero workshop={workshop} figures={figures} />}
      </Loaded>

      {dashboard.data && <HomeTiles figures={dashboard.data} />}
      {!isAdmin && (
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
        name: firstName(user.name),
      })}
      subtitle={dates.day(now.toISOString(), 'withWeekday')}
      action={
        hasAgenda && workshop
          ? {
              icon: Share2,
              label: t('workshops.share.title'),
              onPress: () => share(workshop),
            }
          : undefined
      }
    >
      {hasBook ? <CustomerFinder>{body}</CustomerFinder> : body}
    </TitledPage>
  );
}
