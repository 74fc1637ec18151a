import { ItemRow } from '@components';
import { formatPlace, type Place } from '@guaya/domain';
import { useAsyncAction } from '@hooks/common/useAsyncAction';
import type { LocationProblem } from '@hooks/device/useLocation';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Offers a typed place as the point to measure from. */
export function PlaceRow({
  place,
  onChoose,
}: {
  place: Place;
  onChoose(place: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemRow
      icon={MapPin}
      tone="attention"
      title={formatPlace(place)}
      caption={t('directory.searchHere')}
      onPress={() => onChoose(place)}
    />
  );
}

interface LocateRowProps {
  problem: LocationProblem | null;
  onLocate(): Promise<void>;
}

/** Offers the phone's position as the point to measure from. */
export function LocateRow({ problem, onLocate }: LocateRowProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAsyncAction(onLocate);
  return (
    <ItemRow
      icon={problem ? MapPinOff : LocateFixed}
      title={t(`directory.location.${problem === 'blocked' ? 'allow' : 'use'}`)}
      caption={
        isRunning
          ? t('directory.locating')
          : problem && t('directory.location.off')
      }
      onPress={run}
    />
  );
}
