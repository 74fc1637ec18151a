import {
  ActionButton,
  AppText,
  Hero,
  Loaded,
  ScrollBody,
  TitledPage,
} from '@components';
import { useLinkCode, type ShownCode } from '@hooks/customers/useLinks';
import type { RouteProps } from '@navigation/types';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import moment from 'moment';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedWorkshops } from './parts/LinkedWorkshops';

function useTimeLeft(endsAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);
  return endsAt - now;
}

function CodeHero({ code, endsAt }: ShownCode): ReactNode {
  const { t } = useTranslation();
  const timeLeft = useTimeLeft(endsAt);
  if (timeLeft <= 0) {
    return (
      <Hero>
        <AppText role="alert" variant="heading" color="onBrand" centered>
          {t('customers.code.expired')}
        </AppText>
      </Hero>
    );
  }
  return (
    <Hero>
      <AppText variant="label" color="onBrandMuted" centered>
        {t('customers.code.show')}
      </AppText>
      <AppText
        variant="display"
        color="action"
        centered
        aria-label={[...code].join(' ')}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </AppText>
      <AppText variant="caption" color="onBrandMuted" centered>
        {t('customers.code.timeLeft', {
          time: moment.utc(timeLeft).format('m:ss'),
        })}
      </AppText>
    </Hero>
  );
}

export function ShowLinkCodeScreen({
  route,
}: RouteProps<'ShowLinkCode'>): ReactNode {
  const { t } = useTranslation();
  const { motorcycleId } = route.params;
  const read = useLinkCode(motorcycleId);
  return (
    <TitledPage title={t('customers.code.title')}>
      <ScrollBody>
        <Loaded read={read}>{shown => <CodeHero {...shown} />}</Loaded>
        <AppText color="secondaryText">{t('customers.code.meaning')}</AppText>
        <ActionButton
          needsConnection
          look="outline"
          icon={RefreshCw}
          label={t('customers.code.another')}
          disabled={!read.data}
          onPress={read.refetch}
        />
        <LinkedWorkshops motorcycleId={motorcycleId} />
      </ScrollBody>
    </TitledPage>
  );
}
