import {
  ActionButton,
  AppText,
  Column,
  FactLine,
  Panel,
  Row,
  RowGroup,
  SectionHeading,
  StatusTag,
} from '@components';
import {
  formatNumber,
  formatPesos,
  isOpenStatus,
  lineAmount,
  type Order,
  type OrderLine,
} from '@guaya/domain';
import { useDateWords } from '@hooks/words';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSums } from './OrderSums';

function LineRow({
  line,
  isOpen,
}: {
  line: OrderLine;
  isOpen: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, description, qty, unitPrice, inStock } = line;
  return (
    <Column accessible>
      <Row gap="cards">
        <Column fill>
          <AppText variant="strong">{description}</AppText>
        </Column>
        <AppText variant="strong">{formatPesos(lineAmount(line))}</AppText>
      </Row>
      <AppText variant="caption">
        {`${t(`orders.kinds.${kind}`)} · ${formatNumber(qty)} × ${formatPesos(unitPrice)}`}
      </AppText>
      {isOpen && inStock !== null && qty > inStock && (
        <AppText variant="caption" color="dangerText">
          {t('orders.shortOfStock', { qty: formatNumber(inStock) })}
        </AppText>
      )}
    </Column>
  );
}

export function OrderWork({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateWords();
  const { id, lines, total, deposit, promisedOn, deliveredAt } = order;
  const isOpen = isOpenStatus(order.status);
  return (
    <>
      <Panel>
        <FactLine label={t('orders.complaint')} value={order.complaint} />
        {isOpen && promisedOn && (
          <FactLine
            label={t('orders.promisedOn')}
            value={dates.day(promisedOn, 'withWeekday')}
          />
        )}
        <FactLine
          label={t('orders.wentOut')}
          value={deliveredAt && dates.dayAndTime(deliveredAt, 'long')}
        />
        {order.isOilChange && <StatusTag label={t('orders.oilChange')} />}
      </Panel>
      <SectionHeading title={t('orders.lines')} />
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} isOpen={isOpen} />
        ))}
        <Column gap="cards">
          {lines.length === 0 && (
            <AppText color="secondaryText">{t('orders.noLines')}</AppText>
          )}
          {(lines.length > 0 || deposit > 0) && (
            <OrderSums total={total} deposit={deposit} />
          )}
          {isOpen && (
            <ActionButton
              look="outline"
              icon={Pencil}
              label={t('orders.edit')}
              onPress={() => navigation.navigate('EditOrder', { orderId: id })}
            />
          )}
        </Column>
      </RowGroup>
    </>
  );
}
