import { ActionButton, Banner, LoadingState, TitledPage } from '@components';
import { useDevice } from '@hooks/common/useRuntime';
import { useCameraPermission } from '@hooks/device/useCameraPermission';
import type { RouteProps } from '@navigation/types';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlateCameraPage } from './PlateCameraPage';
import { PlateConfirmation } from './PlateConfirmation';

function NoCamera({
  because,
}: {
  because: 'denied' | 'blocked' | 'unavailable';
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Banner icon={CameraOff} message={t(`search.plate.noCamera.${because}`)}>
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

export function ScanPlateScreen({ route }: RouteProps<'ScanPlate'>): ReactNode {
  const { t } = useTranslation();
  const { answer, askAgain } = useCameraPermission();
  const [isUnavailable, setUnavailable] = useState(false);
  // Null while aiming.
  const [reading, setReading] = useState<string | null>(null);
  const camera = isUnavailable ? 'unavailable' : answer;

  function aimAgain(): Promise<void> {
    setUnavailable(false);
    setReading(null);
    return askAgain();
  }

  if (!camera) {
    return (
      <TitledPage title={t('search.plate.scan')}>
        <LoadingState />
      </TitledPage>
    );
  }
  if (camera === 'granted' && reading === null) {
    return (
      <PlateCameraPage
        onRead={setReading}
        onTypeInstead={() => setReading('')}
        onUnavailable={() => setUnavailable(true)}
      />
    );
  }
  return (
    <PlateConfirmation reading={reading ?? ''} next={route.params.next}>
      {camera !== 'granted' && <NoCamera because={camera} />}
      <ActionButton
        look="outline"
        icon={Camera}
        label={t(reading ? 'search.scanAgain' : 'search.plate.useCamera')}
        onPress={aimAgain}
      />
    </PlateConfirmation>
  );
}
