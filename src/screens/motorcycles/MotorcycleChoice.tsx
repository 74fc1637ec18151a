import { ActionButton, FormMotorcycle, NotLoaded } from '@components';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A `FormMotorcycle` over the owner's own garage. */
export function MotorcycleChoice(field: {
  name: string;
  optional?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garage = useMotorcycles();
  return (
    <FormMotorcycle {...field} motorcycles={garage.data ?? []}>
      {!garage.data && <NotLoaded read={garage} />}
      {garage.data?.length === 0 && (
        <ActionButton
          look="outline"
          icon={Plus}
          label={t('motorcycles.add')}
          onPress={() => navigation.navigate('QuickMotorcycle')}
        />
      )}
    </FormMotorcycle>
  );
}
