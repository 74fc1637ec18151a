import { AppText, Column, Row } from '@components';
import { formatPesos, orderSums, type OrderAmounts } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The last sum, which is the one that changes hands, is the large one. */
export function OrderSums(order: OrderAmounts): ReactNode {
  const { t } = useTranslation();
  const sums = orderSums(order);
  return (
    <Column gap="tiny">
      {sums.map(({ name, pesos }, index) => (
        <Row key={name} accessible spread wrap>
          <AppText variant="label">{t(`orders.sums.${name}`)}</AppText>
          <AppText variant={index === sums.length - 1 ? 'figure' : 'strong'}>
            {formatPesos(pesos)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
