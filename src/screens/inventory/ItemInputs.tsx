import { Column, FormText, Panel, Row, SectionHeading } from '@components';
import { formatNumber } from '@guaya/domain';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SupplierChoice } from './SupplierChoice';

function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="cards" style={styles.pair}>
      {Children.map(children, child => (
        <Column fill>{child}</Column>
      ))}
    </Row>
  );
}

/** `savedQty` stays in sight, since a delivery can change it under the open form. */
export function ItemInputs({ savedQty }: { savedQty?: number }): ReactNode {
  const { t } = useTranslation();
  const qtyHint =
    savedQty === undefined
      ? t('inventory.qtyHint')
      : t('inventory.savedQty', { qty: formatNumber(savedQty) });
  return (
    <>
      <Panel>
        <FormText name="name" label={t('inventory.fields.name')} next="sku" />
        <FormText
          name="sku"
          kind="code"
          label={t('inventory.fields.sku')}
          optional
          next="qty"
        />
      </Panel>
      <SectionHeading title={t('inventory.stockAndPrice')} />
      <Panel>
        <SideBySide>
          <FormText
            name="qty"
            kind="decimal"
            selectTextOnFocus
            label={t('inventory.fields.qty')}
            hint={qtyHint}
            next="minQty"
          />
          <FormText
            name="minQty"
            kind="decimal"
            selectTextOnFocus
            label={t('inventory.fields.minQty')}
            hint={t('inventory.minQtyHint')}
            next="cost"
          />
        </SideBySide>
        <SideBySide>
          <FormText
            name="cost"
            kind="whole"
            selectTextOnFocus
            label={t('inventory.fields.cost')}
            next="price"
          />
          <FormText
            name="price"
            kind="whole"
            selectTextOnFocus
            label={t('inventory.fields.price')}
          />
        </SideBySide>
      </Panel>
      <Panel>
        <SupplierChoice />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
