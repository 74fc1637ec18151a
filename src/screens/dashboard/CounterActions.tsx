import { ActionButton, Row } from '@components';
import { useNavigation } from '@react-navigation/native';
import { useStartOrder } from '@screens/orders/useStartOrder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The two things that start at the counter, for those who work with customers. */
export function CounterActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startOrder = useStartOrder();

  return (
    <Row gap="cards">
      {startOrder && (
        <ActionButton
          fill
          look="brand"
          label={startOrder.label}
          onPress={startOrder.onPress}
        />
      )}
      <ActionButton
        fill
        look="outline"
        label={t('dashboard.newCustomer')}
        onPress={() => navigation.navigate('RegisterCustomer', {})}
      />
    </Row>
  );
}
