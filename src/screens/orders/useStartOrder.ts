import type { IconAction } from '@components';
import { useUser } from '@hooks/account/useUser';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

/** The button that starts an order by finding its customer, for those who may. */
export function useStartOrder(): IconAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useUser().permissions.canCreateOrders) {
    return undefined;
  }
  return {
    icon: Plus,
    label: t('orders.new'),
    onPress: () =>
      navigation.navigate('FindCustomer', { next: { screen: 'NewOrder' } }),
  };
}
