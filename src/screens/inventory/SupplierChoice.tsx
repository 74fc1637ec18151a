import {
  ActionButton,
  ItemRow,
  Labelled,
  Loaded,
  ServerSearchBox,
  Sheet,
  useFormField,
} from '@components';
import { foldText, type Supplier } from '@guaya/domain';
import { useNewId } from '@hooks/common/useNewId';
import { useSuppliers } from '@hooks/inventory/useSuppliers';
import { useCommand } from '@hooks/outbox/useCommand';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

type ChosenSupplier = Pick<Supplier, 'id' | 'name'> | null;

/** Finds a supplier, or adds one under the name that was searched for. */
function SupplierSearch({
  onChoose,
}: {
  onChoose(supplier: ChosenSupplier): void;
}): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const matches = useSuppliers(name);
  const addSupplier = useCommand('addSupplier');
  const id = useNewId();
  const isNew =
    name !== '' &&
    matches.data?.every(match => foldText(match.name) !== foldText(name));

  async function add(): Promise<void> {
    await addSupplier({ id, name, phone: null, contact: null }, name);
    onChoose({ id, name });
  }

  return (
    <>
      <ServerSearchBox
        placeholder={t('inventory.suppliers.findOrAdd')}
        onSearch={setName}
      />
      {name === '' && (
        <ItemRow
          icon={Ban}
          title={t('inventory.suppliers.none')}
          onPress={() => onChoose(null)}
        />
      )}
      <Loaded read={matches}>
        {suppliers =>
          suppliers.map(supplier => (
            <ItemRow
              key={supplier.id}
              icon={Truck}
              title={supplier.name}
              onPress={() => onChoose(supplier)}
            />
          ))
        }
      </Loaded>
      {matches.hasMore && (
        <ActionButton
          look="outline"
          label={t('inventory.suppliers.more')}
          onPress={matches.loadMore}
        />
      )}
      {isNew && (
        <ActionButton
          look="outline"
          icon={Plus}
          label={t('inventory.suppliers.addNamed', { name })}
          onPress={add}
        />
      )}
    </>
  );
}

/** Sets the enclosing form's `supplierId`, and the `supplierName` that it shows. */
export function SupplierChoice(): ReactNode {
  const { t } = useTranslation();
  const id = useFormField<string | null>('supplierId');
  const name = useFormField<string | null>('supplierName');
  const [isChoosing, setChoosing] = useState(false);
  const label = t('inventory.fields.supplier');

  function open(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function choose(supplier: ChosenSupplier): void {
    name.setValue(supplier && supplier.name);
    id.setValue(supplier && supplier.id);
    setChoosing(false);
  }

  return (
    <Labelled label={label} optional error={id.error}>
      <ItemRow
        icon={Truck}
        title={
          name.value ??
          t(id.value ? 'outbox.chosen' : 'inventory.suppliers.choose')
        }
        onPress={open}
      />
      {isChoosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <SupplierSearch onChoose={choose} />
        </Sheet>
      )}
    </Labelled>
  );
}
