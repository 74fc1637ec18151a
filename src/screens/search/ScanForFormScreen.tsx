import { LoadingState, ScrollBody, TitledPage } from '@components';
import type { PhotoReading } from '@guaya/domain';
import { useCameraPermission } from '@hooks/device/useCameraPermission';
import type { RouteProps } from '@navigation/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCamera } from './NoCamera';
import { PlateCameraPage } from './PlateCameraPage';

/** The camera over the registration form, which gets what it reads. */
export function ScanForFormScreen({
  navigation,
}: RouteProps<'ScanForForm'>): ReactNode {
  const { t } = useTranslation();
  const { answer } = useCameraPermission();
  const [isUnavailable, setUnavailable] = useState(false);
  const camera = isUnavailable ? 'unavailable' : answer;

  function fillForm(reading: PhotoReading): void {
    navigation.popTo('RegisterCustomer', { reading }, { merge: true });
  }

  if (camera === 'granted') {
    return (
      <PlateCameraPage
        onRead={fillForm}
        onTypeInstead={navigation.goBack}
        onUnavailable={() => setUnavailable(true)}
      />
    );
  }
  return (
    <TitledPage title={t('scan.title')}>
      <ScrollBody>
        {camera ? <NoCamera because={camera} /> : <LoadingState />}
      </ScrollBody>
    </TitledPage>
  );
}
