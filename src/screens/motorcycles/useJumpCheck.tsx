import { Confirmation } from '@components';
import { formatMileage, isMileageJump, type Motorcycle } from '@guaya/domain';
import { useOdometer } from '@hooks/motorcycles';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

interface JumpCheck {
  /** Resolves with whether to go on. Only a jump is put to the user. */
  confirmKm(km: number): Promise<boolean>;
  /** To be drawn anywhere on the screen. */
  question: ReactNode;
}

interface Doubt {
  km: number;
  resolve(isConfirmed: boolean): void;
}

/** Asks before saving a mileage that may have a digit too many. */
export function useJumpCheck(motorcycle: Motorcycle): JumpCheck {
  const { t } = useTranslation();
  const { currentKm } = useOdometer(motorcycle);
  const [doubt, setDoubt] = useState<Doubt | null>(null);

  async function confirmKm(km: number): Promise<boolean> {
    if (!isMileageJump(currentKm, km)) {
      return true;
    }
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>(resolve =>
      setDoubt({ km, resolve }),
    );
    setDoubt(null);
    return isConfirmed;
  }

  const question = doubt && (
    <Confirmation
      icon={Gauge}
      title={t('motorcycles.mileage.jumpTitle', {
        reading: formatMileage(doubt.km),
      })}
      consequence={t('motorcycles.mileage.jumpBody', {
        distance: formatMileage(doubt.km - currentKm),
        reading: formatMileage(currentKm),
      })}
      confirm={{
        label: t('motorcycles.mileage.jumpConfirm'),
        onPress: () => doubt.resolve(true),
      }}
      cancelLabel={t('motorcycles.mileage.jumpCancel')}
      onCancel={() => doubt.resolve(false)}
    />
  );
  return { confirmKm, question };
}
