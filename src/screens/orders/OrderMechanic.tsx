import {
  ActionButton,
  EmptyState,
  ItemRow,
  Loaded,
  Panel,
  SectionHeading,
  Sheet,
} from '@components';
import { isOpenStatus, type Member, type Order } from '@guaya/domain';
import { useAssignOrder } from '@hooks/orders/useOrders';
import { useActiveMechanics } from '@hooks/team/useTeam';
import { mechanicLabel } from '@i18n/orders';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ChoosingProps {
  order: Order;
  onClose(): void;
}

function MechanicButtons({
  order,
  mechanics,
  onClose,
}: ChoosingProps & { mechanics: Member[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assign = useAssignOrder(order.id);

  function openTeam(): void {
    onClose();
    navigation.navigate('Team');
  }

  return (
    <>
      {mechanics.length === 0 && (
        <EmptyState
          icon={UserCog}
          title={t('orders.noMechanics')}
          body={t('orders.howToInvite')}
          action={{ label: t('orders.openTeam'), onPress: openTeam }}
        />
      )}
      {mechanics.map(({ id, name }) => (
        <ActionButton
          key={id}
          label={name}
          look={id === order.mechanicId ? 'brand' : 'outline'}
          icon={id === order.mechanicId ? Check : undefined}
          onPress={() => assign(id).then(onClose)}
        />
      ))}
      {order.mechanicId && (
        <ActionButton
          look="dangerOutline"
          label={t('orders.unassign')}
          onPress={() => assign(null).then(onClose)}
        />
      )}
    </>
  );
}

function MechanicSheet(props: ChoosingProps): ReactNode {
  const { t } = useTranslation();
  const read = useActiveMechanics();
  return (
    <Sheet title={t('orders.assign')} onClose={props.onClose}>
      <Loaded read={read}>
        {mechanics => <MechanicButtons {...props} mechanics={mechanics} />}
      </Loaded>
    </Sheet>
  );
}

/** For the admin, who alone assigns orders. */
export function OrderMechanic({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SectionHeading title={t('orders.mechanic')} />
      <Panel>
        <ItemRow icon={UserCog} title={mechanicLabel(t, order)} />
        {isOpenStatus(order.status) && (
          <ActionButton
            look="outline"
            needsConnection
            label={t(order.mechanicId ? 'orders.reassign' : 'orders.assign')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Panel>
      {isChoosing && (
        <MechanicSheet order={order} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
