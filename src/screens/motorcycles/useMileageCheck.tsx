import { Confirmation } from '@components';
import {
  formatMileage,
  isMileageJump,
  recordOutOfOrderWith,
  type Motorcycle,
  type ServiceRecord,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useServiceRecords } from '@hooks/motorcycles/useServiceRecords';
import isEqual from 'fast-deep-equal';
import { useFormikContext } from 'formik';
import Gauge from 'lucide-react-native/icons/gauge';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

/** `id` is that of the record being edited. */
type Reading = Pick<ServiceRecord, 'date' | 'km'> & { id?: string };

interface Doubt {
  title: string;
  consequence: string;
}

interface MileageCheck {
  /** False for a doubtful reading, which it puts to the user. A yes submits the form again. */
  letsThrough(reading: Reading): boolean;
  /** To be drawn inside the form. */
  question: ReactNode;
}

function Question({
  doubt,
  onAnswer,
}: {
  doubt: Doubt;
  onAnswer(isRight: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();

  function confirm(): void {
    onAnswer(true);
    submitForm();
  }

  return (
    <Confirmation
      {...doubt}
      icon={Gauge}
      confirm={{
        label: t('motorcycles.mileage.jumpConfirm'),
        onPress: confirm,
      }}
      cancelLabel={t('motorcycles.mileage.jumpCancel')}
      onCancel={() => onAnswer(false)}
    />
  );
}

function useDoubtAbout({
  id: motorcycleId,
  currentKm,
}: Motorcycle): (reading: Reading) => Doubt | null {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const history = useServiceRecords(motorcycleId).data ?? [];

  return reading => {
    const typed = formatMileage(reading.km);
    if (currentKm !== null && isMileageJump(currentKm, reading.km)) {
      return {
        title: t('motorcycles.mileage.jumpTitle', { reading: typed }),
        consequence: t('motorcycles.mileage.jumpBody', {
          distance: formatMileage(reading.km - currentKm),
          reading: formatMileage(currentKm),
        }),
      };
    }
    const other = recordOutOfOrderWith(
      reading,
      history.filter(({ id }) => id !== reading.id),
    );
    return other
      ? {
          title: t('motorcycles.mileage.orderTitle', { reading: typed }),
          consequence: t('motorcycles.mileage.orderBody', {
            date: dates.day(other.date),
            reading: formatMileage(other.km),
          }),
        }
      : null;
  };
}

/** Asks before saving a mileage that may have a digit too many, or that does not fit the history. */
export function useMileageCheck(motorcycle: Motorcycle): MileageCheck {
  const doubtAbout = useDoubtAbout(motorcycle);
  const [asked, setAsked] = useState<Doubt | null>(null);
  const settled = useRef<Doubt | null>(null);

  function letsThrough(reading: Reading): boolean {
    const doubt = doubtAbout(reading);
    if (!doubt || isEqual(doubt, settled.current)) {
      return true;
    }
    Keyboard.dismiss();
    setAsked(doubt);
    return false;
  }

  function takeAnswer(isRight: boolean): void {
    settled.current = isRight ? asked : null;
    setAsked(null);
  }

  return {
    letsThrough,
    question: asked && <Question doubt={asked} onAnswer={takeAnswer} />,
  };
}
