import { ActionButton, LoadingState, TitledPage } from '@components';
import type { PhotoReading } from '@guaya/domain';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import { useCameraPermission } from '@hooks/device/useCameraPermission';
import type { RouteProps } from '@navigation/types';
import type { CustomerBook } from '@runtime/book/customerBook';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCamera } from './NoCamera';
import { PlateCameraPage } from './PlateCameraPage';
import { PlateConfirmation } from './PlateConfirmation';

const NOTHING_READ: PhotoReading = {
  isCard: false,
  motorcycle: {},
  holder: null,
};

/** Nobody has the plate, nor one that it could be a misreading of. */
function isNewTo(book: CustomerBook, plate: string): boolean {
  const { matches, similar } = book.search(plate, 1);
  return matches.length === 0 && !similar.some(({ isClose }) => isClose);
}

export function ScanPlateScreen({
  route,
  navigation,
}: RouteProps<'ScanPlate'>): ReactNode {
  const { t } = useTranslation();
  const { next } = route.params;
  const book = useCustomerBook();
  const { answer, askAgain } = useCameraPermission();
  const [isUnavailable, setUnavailable] = useState(false);
  // Null while aiming.
  const [reading, setReading] = useState<PhotoReading | null>(null);
  const camera = isUnavailable ? 'unavailable' : answer;

  function onRead(read: PhotoReading): void {
    const { plate } = read.motorcycle;
    // A new motorcycle's card is checked on the form, so it needs no confirming here.
    if (read.isCard && (!plate || (book && isNewTo(book, plate)))) {
      navigation.navigate('RegisterCustomer', { reading: read, next });
    } else {
      setReading(read);
    }
  }

  function aimAgain(): Promise<void> {
    setUnavailable(false);
    setReading(null);
    return askAgain();
  }

  if (!camera) {
    return (
      <TitledPage title={t('scan.title')}>
        <LoadingState />
      </TitledPage>
    );
  }
  if (camera === 'granted' && reading === null) {
    return (
      <PlateCameraPage
        onRead={onRead}
        onTypeInstead={() => setReading(NOTHING_READ)}
        onUnavailable={() => setUnavailable(true)}
      />
    );
  }
  return (
    <PlateConfirmation reading={reading ?? NOTHING_READ} next={next}>
      {camera !== 'granted' && <NoCamera because={camera} />}
      <ActionButton
        look="outline"
        icon={Camera}
        label={t(reading?.motorcycle.plate ? 'scan.again' : 'scan.useCamera')}
        onPress={aimAgain}
      />
    </PlateConfirmation>
  );
}
