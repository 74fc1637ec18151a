import { firstName, formatPesos, type Order } from '@guaya/domain';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { CustomerContactButtons } from '@screens/customers/contact/CustomerContactButtons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function messageKind({
  status,
  total,
  deposit,
}: Order): 'ready' | 'readyWithTotal' | 'readyWithDeposit' | 'other' {
  if (status !== 'ready') {
    return 'other';
  }
  // Lines may still be missing, and a total of $ 0 would promise a free repair.
  if (total === 0) {
    return 'ready';
  }
  return deposit > 0 ? 'readyWithDeposit' : 'readyWithTotal';
}

/** Calls the order's customer, or writes to them with a message that suits its status. */
export function OrderContactButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const workshop = useOwnWorkshop().data;
  const message =
    workshop &&
    t(`orders.whatsApp.${messageKind(order)}`, {
      name: firstName(order.customerName ?? ''),
      plate: order.plate,
      workshop: workshop.name,
      total: formatPesos(order.total),
      deposit: formatPesos(order.deposit),
    });
  return (
    <CustomerContactButtons
      customerId={order.customerId}
      phones={[order.customerPhone, ...order.customerOtherPhones]}
      message={message}
    />
  );
}
