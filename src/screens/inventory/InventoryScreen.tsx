import {
  ActionButton,
  Banner,
  ChoiceChips,
  PagedList,
  Panel,
  Row,
  ServerSearchBox,
  TitledPage,
  Toolbar,
} from '@components';
import type { InventoryItem } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useItems, useMayEditInventory } from '@hooks/inventory/useItems';
import type { RouteProps } from '@navigation/types';
import { useNavigation, useRoute } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemSummary } from './ItemSummary';

type Props = RouteProps<'Inventory'>;

function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useUser();
  return (
    <Row>
      <ActionButton
        fill
        look="outline"
        icon={Truck}
        label={t('inventory.suppliers.title')}
        onPress={() => navigation.navigate('Suppliers')}
      />
      {permissions.canEditInventory && (
        <ActionButton
          fill
          look="outline"
          icon={FileUp}
          label={t('inventory.import.open')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </Row>
  );
}

function ItemPanel({ item }: { item: InventoryItem }): ReactNode {
  const navigation = useNavigation();
  const mayEdit = useMayEditInventory();

  function open(): void {
    navigation.navigate('EditItem', { itemId: item.id });
  }

  return (
    <Panel onPress={mayEdit ? open : undefined}>
      <ItemSummary item={item} />
    </Panel>
  );
}

function ItemList({ q, onlyLow }: { q: string; onlyLow: boolean }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useUser();
  const items = useItems(q, onlyLow);
  const searchNotice = !useIsOnline() && (
    <Banner message={t('inventory.searchedOffline')} />
  );

  function whyEmpty(): 'search' | 'low' | 'editor' | 'reader' {
    if (q) {
      return 'search';
    }
    if (onlyLow) {
      return 'low';
    }
    return permissions.canEditInventory ? 'editor' : 'reader';
  }

  return (
    <PagedList
      read={items}
      subject={q}
      header={q ? searchNotice : <Shortcuts />}
      renderItem={item => <ItemPanel item={item} />}
      empty={{
        icon: Package,
        title: t(`inventory.empty.${whyEmpty()}.title`),
        body: t(`inventory.empty.${whyEmpty()}.body`),
      }}
    />
  );
}

export function InventoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Props['navigation']>();
  const onlyLow = useRoute<Props['route']>().params?.onlyLow ?? false;
  const mayEdit = useMayEditInventory();
  const [q, setQ] = useState('');
  const add = {
    label: t('inventory.add'),
    onPress: () => navigation.navigate('NewItem'),
  };

  return (
    <TitledPage title={t('tabs.Inventory')} add={mayEdit ? add : undefined}>
      <Toolbar>
        <ServerSearchBox placeholder={t('inventory.search')} onSearch={setQ} />
        <ChoiceChips
          choices={[
            { value: 'all', label: t('inventory.all') },
            { value: 'low', label: t('inventory.onlyLow') },
          ]}
          selected={onlyLow ? 'low' : 'all'}
          onPress={choice =>
            navigation.setParams({ onlyLow: choice === 'low' })
          }
        />
      </Toolbar>
      <ItemList key={String(onlyLow)} q={q} onlyLow={onlyLow} />
    </TitledPage>
  );
}
