import { ActionButton, AppText, Banner, Sheet } from '@components';
import { isOpenStatus, statusesAfter, type Order } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useMoveOrder } from '@hooks/orders/useOrders';
import { toApiError, type ErrorInfo } from '@services/ApiError';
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
  const messageFor = useErrorMessage();
  const [error, setError] = useState<ErrorInfo | null>(null);
  return (
    <>
      <OrderSums total={order.total} deposit={order.deposit} />
      <AppText>{t('orders.deliveryBody')}</AppText>
      {error && <Banner tone="danger" message={messageFor(error)} />}
      <ActionButton
        needsConnection
        icon={STATUS_LOOKS.delivered.icon}
        label={t('orders.confirmDelivery')}
        onPress={() =>
          moveTo('delivered').then(onClose, thrown =>
            setError(toApiError(thrown)),
          )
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
