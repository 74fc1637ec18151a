import { ActionButton, Banner } from '@components';
import type { Motorcycle } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CareSetUpBanner({
  motorcycle,
}: {
  motorcycle: Motorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: motorcycleId, currentKm, reminders } = motorcycle;
  if (reminders.some(({ type }) => type === 'oil')) {
    return null;
  }
  return (
    <Banner
      icon={Droplet}
      message={t(
        currentKm === null
          ? 'motorcycles.care.needsBoth'
          : 'motorcycles.care.needsOil',
      )}
    >
      <ActionButton
        look="brand"
        label={t('motorcycles.care.setUp')}
        onPress={() => navigation.navigate('CareSetUp', { motorcycleId })}
      />
    </Banner>
  );
}
