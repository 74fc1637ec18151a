import { ActionButton, AppText, Banner, Panel } from '@components';
import { formatMileage, historyKmOf, type Motorcycle } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useCommand } from '@hooks/outbox/useCommand';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Inside the mileage form: undoes the last update or, with none to undo, corrects. */
export function MileageMistakePanel({
  motorcycle,
  currentKm,
}: {
  motorcycle: Motorcycle;
  currentKm: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { values, resetForm } = useFormikContext<{ km: string }>();
  const { previousKm } = motorcycle;
  const undoMileage = useCommand('undoMileage');

  async function undo(): Promise<void> {
    const { outcome } = await undoMileage(
      { motorcycleId: motorcycle.id, km: currentKm },
      motorcycle.plate,
    );
    if (outcome === 'saved') {
      showToast(t('motorcycles.mileage.undone'));
    }
  }

  function openCorrection(): void {
    // What was typed goes along, so leaving this form has nothing to ask.
    resetForm();
    navigation.dispatch(
      StackActions.replace('MileageCorrection', {
        motorcycleId: motorcycle.id,
        typedKm: values.km,
      }),
    );
  }

  if (currentKm === historyKmOf(motorcycle)) {
    return (
      <Banner
        message={t('motorcycles.correction.inHistory', {
          reading: formatMileage(currentKm),
        })}
      />
    );
  }
  if (previousKm === null) {
    return (
      <Panel>
        <AppText>
          {t('motorcycles.correction.offer', {
            reading: formatMileage(currentKm),
          })}
        </AppText>
        <ActionButton
          look="outline"
          icon={Pencil}
          label={t('motorcycles.correction.title')}
          onPress={openCorrection}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <AppText>
        {t('motorcycles.mileage.undoBody', {
          from: formatMileage(previousKm),
          to: formatMileage(currentKm),
        })}
      </AppText>
      <ActionButton
        look="outline"
        icon={Undo2}
        label={t('motorcycles.mileage.undo')}
        onPress={undo}
      />
    </Panel>
  );
}
