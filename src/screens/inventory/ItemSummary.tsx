import { AppText, Column, Row, StatusTag, UnsentTag } from '@components';
import { formatNumber, formatPesos, type InventoryItem } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** An item in a list: what it is, how many are left and what it sells for. */
export function ItemSummary({ item }: { item: InventoryItem }): ReactNode {
  const { t } = useTranslation();
  const origin = [item.sku, item.supplierName].filter(Boolean).join(' · ');
  return (
    <Column gap="tiny">
      <Column>
        <AppText variant="title">{item.name}</AppText>
        {origin ? <AppText variant="caption">{origin}</AppText> : null}
      </Column>
      <Row spread wrap>
        <Row wrap>
          <AppText variant="strong" color={item.low ? 'dangerText' : 'text'}>
            {t('inventory.inStock', { qty: formatNumber(item.qty) })}
          </AppText>
          {item.low && <StatusTag tone="danger" label={t('inventory.low')} />}
        </Row>
        <AppText variant="title">{formatPesos(item.price)}</AppText>
      </Row>
      <UnsentTag id={item.id} />
    </Column>
  );
}
