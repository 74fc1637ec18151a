import {
  ActionButton,
  AppText,
  Column,
  LabelledValue,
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
  isShortOfStock,
  lineAmount,
  type Order,
  type OrderLine,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSums } from './OrderSums';

function LineRow({
  line,
  isShort,
}: {
  line: OrderLine;
  isShort: boolean;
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
      {isShort && (
        <AppText variant="caption" color="dangerText">
          {t('orders.shortOfStock', { qty: formatNumber(inStock ?? 0) })}
        </AppText>
      )}
    </Column>
  );
}

function Details({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { complaint, deliveredAt, isOilChange } = order;
  const promisedOn = isOpenStatus(order.status) ? order.promisedOn : null;
  // Erasing a customer blanks the complaint, which can leave nothing to show.
  if (!complaint && !promisedOn && !deliveredAt && !isOilChange) {
    return null;
  }
  return (
    <Panel>
      <LabelledValue label={t('orders.complaint')} value={complaint} />
      <LabelledValue
        label={t('orders.promisedOn')}
        value={promisedOn && dates.day(promisedOn, 'withWeekday')}
      />
      <LabelledValue
        label={t('orders.wentOut')}
        value={deliveredAt && dates.dayAndTime(deliveredAt, 'long')}
      />
      {isOilChange && <StatusTag label={t('orders.oilChange')} />}
    </Panel>
  );
}

export function OrderWork({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lines, total, deposit } = order;
  const isOpen = isOpenStatus(order.status);
  return (
    <>
      <Details order={order} />
      <SectionHeading title={t('orders.lines')} />
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            isShort={isOpen && isShortOfStock(line, lines)}
          />
        ))}
        <Column gap="cards">
          {lines.length === 0 && (
            <AppText color="secondaryText">{t('orders.noLines')}</AppText>
          )}
          {(lines.length > 0 || deposit > 0) && (
            <OrderSums total={total} deposit={deposit} status={order.status} />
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
