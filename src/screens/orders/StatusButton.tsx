import {
  ActionButton,
  AppText,
  Banner,
  ItemRow,
  PlateBadge,
  Sheet,
} from '@components';
import {
  formatPhone,
  isOpenStatus,
  statusesAfter,
  type OpenStatus,
  type Order,
} from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useMoveOrder } from '@hooks/orders/useOrders';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderContactButtons } from './OrderContactButtons';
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

function TellingStep({ order, onClose }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ItemRow
        leading={<PlateBadge plate={order.plate} />}
        title={order.customerName ?? t('orders.erasedCustomer')}
        caption={formatPhone(order.customerPhone) || t('orders.noPhone')}
      />
      <Banner
        tone="success"
        message={t(
          order.link === 'linked' ? 'orders.readyInApp' : 'orders.nowReady',
        )}
      />
      <OrderContactButtons order={order} />
      <ActionButton look="outline" label={t('common.done')} onPress={onClose} />
    </>
  );
}

/** Each is also the key of the sheet's title. */
type Step = 'changeStatus' | 'tellCustomer' | 'deliver';

function ChoosingStep({
  order,
  onClose,
  onStep,
}: StepProps & { onStep(step: Step): void }): ReactNode {
  const { t } = useTranslation();
  const moveTo = useMoveOrder(order);

  async function choose(status: OpenStatus): Promise<void> {
    await moveTo(status);
    if (status === 'ready' && order.customerName) {
      onStep('tellCustomer');
    } else {
      onClose();
    }
  }

  return (
    <>
      <AppText color="secondaryText">{t('orders.forwardOnly')}</AppText>
      {statusesAfter(order.status)
        .filter(isOpenStatus)
        .map(status => (
          <ActionButton
            key={status}
            look="outline"
            icon={STATUS_LOOKS[status].icon}
            label={t(`orders.statuses.${status}`)}
            onPress={() => choose(status)}
          />
        ))}
      <ActionButton
        look="brand"
        icon={STATUS_LOOKS.delivered.icon}
        label={t('orders.deliver')}
        onPress={() => onStep('deliver')}
      />
    </>
  );
}

function StatusSheet(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>(
    props.order.status === 'ready' ? 'deliver' : 'changeStatus',
  );
  return (
    <Sheet title={t(`orders.${step}`)} onClose={props.onClose}>
      {step === 'changeStatus' && <ChoosingStep {...props} onStep={setStep} />}
      {step === 'tellCustomer' && <TellingStep {...props} />}
      {step === 'deliver' && <DeliveryStep {...props} />}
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
