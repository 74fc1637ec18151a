import { Confirmation } from '@components';
import { formatMileage, isMileageJump, type Motorcycle } from '@guaya/domain';
import { useFormikContext } from 'formik';
import Gauge from 'lucide-react-native/icons/gauge';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

interface JumpQuestionProps {
  fromKm: number;
  toKm: number;
  onAnswer(confirmedKm: number | null): void;
}

function JumpQuestion({
  fromKm,
  toKm,
  onAnswer,
}: JumpQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();

  function confirm(): void {
    onAnswer(toKm);
    submitForm();
  }

  return (
    <Confirmation
      icon={Gauge}
      title={t('motorcycles.mileage.jumpTitle', {
        reading: formatMileage(toKm),
      })}
      consequence={t('motorcycles.mileage.jumpBody', {
        distance: formatMileage(toKm - fromKm),
        reading: formatMileage(fromKm),
      })}
      confirm={{
        label: t('motorcycles.mileage.jumpConfirm'),
        onPress: confirm,
      }}
      cancelLabel={t('motorcycles.mileage.jumpCancel')}
      onCancel={() => onAnswer(null)}
    />
  );
}

interface JumpCheck {
  /** False for a jump, which it puts to the user. A yes submits the form again. */
  letsThrough(km: number): boolean;
  /** To be drawn inside the form. */
  question: ReactNode;
}

/** Asks before saving a mileage that may have a digit too many. */
export function useJumpCheck({ currentKm }: Motorcycle): JumpCheck {
  const [doubtedKm, setDoubtedKm] = useState<number | null>(null);
  const confirmedKm = useRef<number | null>(null);

  function letsThrough(km: number): boolean {
    if (km === confirmedKm.current || !isMileageJump(currentKm, km)) {
      return true;
    }
    Keyboard.dismiss();
    setDoubtedKm(km);
    return false;
  }

  function takeAnswer(km: number | null): void {
    confirmedKm.current = km;
    setDoubtedKm(null);
  }

  const question = doubtedKm !== null && (
    <JumpQuestion fromKm={currentKm} toKm={doubtedKm} onAnswer={takeAnswer} />
  );
  return { letsThrough, question };
}
