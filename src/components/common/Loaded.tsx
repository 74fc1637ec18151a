import { useIsOnline } from '@hooks/common/useIsOnline';
import type { Read } from '@hooks/data/useRead';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../buttons/ActionButton';
import { Banner } from './Banner';
import { EmptyState, FailedState, LoadingState } from './states';

/** Why there is nothing to show yet: offline, failed or still loading. */
export function NotLoaded({ read }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offline')}
        body={t('common.offlineNoData')}
      />
    );
  }
  return read.error ? (
    <FailedState error={read.error} onRetry={read.refetch} />
  ) : (
    <LoadingState />
  );
}

/** Says so when what is shown comes from the cache because a refresh failed. */
export function StaleNotice({ read }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline() || !read.error || read.data === undefined) {
    return null;
  }
  return (
    <Banner tone="attention" message={t('common.notRefreshed')}>
      <ActionButton
        look="outline"
        label={t('common.retry')}
        onPress={read.refetch}
      />
    </Banner>
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ read, children }: LoadedProps<Data>): ReactNode {
  if (read.data === undefined) {
    return <NotLoaded read={read} />;
  }
  return (
    <>
      <StaleNotice read={read} />
      {children(read.data)}
    </>
  );
}
