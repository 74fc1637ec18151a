import { ActionButton, Banner } from '@components';
import { useDevice } from '@hooks/common/useRuntime';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NoCamera({
  because,
}: {
  because: 'denied' | 'blocked' | 'unavailable';
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();

  return (
    <Banner icon={CameraOff} message={t(`scan.noCamera.${because}`)}>
      {because === 'blocked' && (
        <ActionButton
          look="outline"
          label={t('common.openSettings')}
          onPress={() => links.openAppSettings()}
        />
      )}
    </Banner>
  );
}
