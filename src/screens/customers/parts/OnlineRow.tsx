import { ItemRow } from '@components';
import { useIsOnline } from '@hooks/common/useIsOnline';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Starts what needs the server. Offline it says so at once, not steps later. */
export function OnlineRow(row: ComponentProps<typeof ItemRow>): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <ItemRow {...row} />
  ) : (
    <ItemRow
      {...row}
      caption={t('common.needsConnection')}
      onPress={undefined}
    />
  );
}
