import { ActionButton, AppText, Banner, Sheet } from '@components';
import { isOpenStatus, statusesAfter, type Order } from '@guaya/domain';
import { useMoveOrder } from '@hooks/orders';
import { useFaultWords } from '@hooks/words';
import { asFailure, type Fault } from '@services/failure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSums } from './OrderSums';
import { STATUS_LOOKS } from './statusLooks';

interface StepProps {
  order: Order;
  onClose(): void;
}

function DeliveryStep({ order, onClose }: StepProps): ReactNode {
  const { t } = useTranslation();
  const moveTo = useMoveOrder(order);
  const wordsFor = useFaultWords();
  const [fault, setFault] = useState<Fault | null>(null);
  return (
    <>
      <OrderSums total={order.total} deposit={order.deposit} />
      <AppText>{t('orders.deliveryBody')}</AppText>
      {fault && <Banner tone="danger" message={wordsFor(fault)} />}
      <ActionButton
        needsConnection
        icon={STATUS_LOOKS.delivered.icon}
        label={t('orders.confirmDelivery')}
        onPress={() =>
          moveTo('delivered').then(onClose, error => setFault(asFailure(error)))
        }
      />
    </>
  );
}

function StatusSheet({ order, onClose }: StepProps): ReactNode {
  const { t } = useTranslation();
  const moveTo = useMoveOrder(order);
  const [isDelivering, setDelivering] = useState(order.status === 'ready');

  return isDelivering ? (
    <Sheet title={t('orders.deliver')} onClose={onClose}>
      <DeliveryStep order={order} onClose={onClose} />
    </Sheet>
  ) : (
    <Sheet title={t('orders.changeStatus')} onClose={onClose}>
      <AppText color="secondaryText">{t('orders.forwardOnly')}</AppText>
      {statusesAfter(order.status)
        .filter(isOpenStatus)
        .map(status => (
          <ActionButton
            key={status}
            look="outline"
            icon={STATUS_LOOKS[status].icon}
            label={t(`orders.statuses.${status}`)}
            onPress={() => moveTo(status).then(onClose)}
          />
        ))}
      <ActionButton
        look="brand"
        icon={STATUS_LOOKS.delivered.icon}
        label={t('orders.deliver')}
        onPress={() => setDelivering(true)}
      />
    </Sheet>
  );
}

export function StatusButton({
  order,
  disabled,
}: {
  order: Order;
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ActionButton
        needsConnection
        disabled={disabled}
        label={t(
          order.status === 'ready' ? 'orders.deliver' : 'orders.changeStatus',
        )}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <StatusSheet order={order} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
