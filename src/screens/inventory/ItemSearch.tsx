import { AppText, Banner, Loaded, Panel, ServerSearchBox } from '@components';
import type { InventoryItem } from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useItems } from '@hooks/inventory/useItems';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemSummary } from './ItemSummary';

const MOST_SHOWN = 6;

/** A search box and the first few matches, to go inside a `Sheet`. */
export function ItemSearch({
  onPick,
}: {
  onPick(item: InventoryItem): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const matches = useItems(text, false);
  return (
    <>
      <ServerSearchBox placeholder={t('inventory.search')} onSearch={setText} />
      {!isOnline && <Banner message={t('inventory.searchedOffline')} />}
      <Loaded read={matches}>
        {items =>
          items.length === 0 ? (
            <AppText color="secondaryText" centered>
              {t('inventory.noMatch')}
            </AppText>
          ) : (
            items.slice(0, MOST_SHOWN).map(item => (
              <Panel key={item.id} onPress={() => onPick(item)}>
                <ItemSummary item={item} />
              </Panel>
            ))
          )
        }
      </Loaded>
      {matches.data && matches.data.length > MOST_SHOWN && (
        <AppText variant="caption" centered>
          {t('inventory.moreMatch')}
        </AppText>
      )}
    </>
  );
}
