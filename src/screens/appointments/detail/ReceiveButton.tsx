import {
  ActionButton,
  AppText,
  Sheet,
  type ActionButtonProps,
} from '@components';
import { asksForOilChange, firstName } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartProps } from './types';

type ReceiveButtonProps = PartProps & Pick<ActionButtonProps, 'label' | 'look'>;

/** Opens the appointment's order, filled in. For a user who may open none, it notes the arrival. */
export function ReceiveButton({
  appointment,
  ...button
}: ReceiveButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canCreateOrders } = useUser().permissions;
  const {
    id,
    reason,
    person,
    motorcycle,
    customerId,
    customerMotorcycleId,
    motorcycleHolder: holder,
  } = appointment;
  const { finish } = useDecisions(id);
  const [isAskingWhose, setAskingWhose] = useState(false);

  if (!canCreateOrders || !customerId) {
    return <ActionButton needsConnection {...button} onPress={finish} />;
  }

  function openOrder(forCustomerId: string, motorcycleId: string | null): void {
    setAskingWhose(false);
    navigation.navigate('NewOrder', {
      customerId: forCustomerId,
      motorcycleId: motorcycleId ?? undefined,
      appointmentId: id,
      complaint: reason,
      isOilChange: asksForOilChange(reason),
    });
  }

  return (
    <>
      <ActionButton
        {...button}
        onPress={() =>
          holder
            ? setAskingWhose(true)
            : openOrder(customerId, customerMotorcycleId)
        }
      />
      {isAskingWhose && holder && (
        <Sheet
          title={t('appointments.transferred.title')}
          onClose={() => setAskingWhose(false)}
        >
          <AppText>
            {t('appointments.transferred.body', {
              plate: motorcycle?.plate,
              holder: holder.name,
              name: person?.name,
            })}
          </AppText>
          <ActionButton
            label={t('appointments.transferred.forHolder', {
              name: firstName(holder.name),
            })}
            onPress={() => openOrder(holder.customerId, holder.motorcycleId)}
          />
          <ActionButton
            look="outline"
            label={t('appointments.transferred.otherMotorcycle')}
            onPress={() => openOrder(customerId, null)}
          />
        </Sheet>
      )}
    </>
  );
}
