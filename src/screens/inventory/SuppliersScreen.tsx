import {
  ContactButtons,
  ItemRow,
  PagedList,
  Panel,
  ServerSearchBox,
  TitledPage,
  Toolbar,
  UnsentTag,
} from '@components';
import { formatPhone, type Supplier } from '@guaya/domain';
import { useMayEditInventory } from '@hooks/inventory/useItems';
import { useSuppliers } from '@hooks/inventory/useSuppliers';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function SupplierPanel({ supplier }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const mayEdit = useMayEditInventory();
  const { id, name, phone, contact } = supplier;
  const edit = (): void =>
    navigation.navigate('EditSupplier', { supplierId: id });
  return (
    <Panel>
      <ItemRow
        icon={Truck}
        title={name}
        caption={[contact, phone && formatPhone(phone)]
          .filter(Boolean)
          .join(' · ')}
        onPress={mayEdit ? edit : undefined}
      />
      <UnsentTag id={id} />
      {phone && <ContactButtons phone={phone} />}
    </Panel>
  );
}

export function SuppliersScreen({
  navigation,
}: RouteProps<'Suppliers'>): ReactNode {
  const { t } = useTranslation();
  const mayEdit = useMayEditInventory();
  const [q, setQ] = useState('');
  const suppliers = useSuppliers(q);
  const whyEmpty = q ? 'search' : 'suppliers';
  const add = {
    label: t('inventory.suppliers.add'),
    onPress: () => navigation.navigate('NewSupplier'),
  };

  return (
    <TitledPage
      title={t('inventory.suppliers.title')}
      add={mayEdit ? add : undefined}
    >
      <Toolbar>
        <ServerSearchBox
          placeholder={t('inventory.suppliers.search')}
          onSearch={setQ}
        />
      </Toolbar>
      <PagedList
        read={suppliers}
        subject={q}
        renderItem={supplier => <SupplierPanel supplier={supplier} />}
        empty={{
          icon: Truck,
          title: t(`inventory.empty.${whyEmpty}.title`),
          body: t(`inventory.empty.${whyEmpty}.body`),
        }}
      />
    </TitledPage>
  );
}
