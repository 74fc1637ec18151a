import {
  AppText,
  Column,
  ItemRow,
  PlateBadge,
  Row,
  RowGroup,
} from '@components';
import { comparePlates, nextAppointmentOf, type Customer } from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { OrderStatusTag } from '@screens/orders/OrderStatusTag';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What a customer rings to ask: whether the motorcycle is ready, and when they are due. */
export function CounterAnswers({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const appointment = nextAppointmentOf(customer, useCurrentTime());
  const inShop = customer.motorcycles
    .filter(({ orderStatus }) => orderStatus)
    .sort(comparePlates);
  if (inShop.length === 0 && !appointment) {
    return null;
  }
  return (
    <RowGroup>
      {inShop.length > 0 && (
        <Column gap="small">
          <AppText variant="label">{t('search.isInShop')}</AppText>
          {inShop.map(({ id, plate, orderStatus }) => (
            <Row key={id} wrap spread>
              <PlateBadge plate={plate} />
              {orderStatus && <OrderStatusTag status={orderStatus} />}
            </Row>
          ))}
        </Column>
      )}
      {appointment ? (
        <ItemRow
          icon={CalendarClock}
          tone="attention"
          title={dates.dayAndTime(appointment, 'brief')}
          caption={t('search.nextAppointment')}
        />
      ) : null}
    </RowGroup>
  );
}
