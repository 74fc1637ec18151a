import { ActionButton, Banner, ItemRow, RowGroup } from '@components';
import { formatPlace, type Place } from '@guaya/domain';
import type { LocationProblem } from '@hooks/device/useLocation';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PlaceChoicesProps {
  places: Place[];
  onChoose(place: Place): void;
}

export function PlaceChoices({
  places,
  onChoose,
}: PlaceChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {places.map((place, index) => (
        <ItemRow
          key={index}
          icon={MapPin}
          tone="attention"
          title={formatPlace(place)}
          caption={t('directory.searchHere')}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  );
}

interface OriginNoticeProps {
  /** What the list is measured from instead of the phone, if anything. */
  place: Place | null;
  problem: LocationProblem | null;
  onLocate(): Promise<void>;
}

export function OriginNotice({
  place,
  problem,
  onLocate,
}: OriginNoticeProps): ReactNode {
  const { t } = useTranslation();
  const button = (
    <ActionButton
      look="outline"
      icon={LocateFixed}
      label={t(`directory.location.${problem === 'blocked' ? 'allow' : 'use'}`)}
      onPress={onLocate}
    />
  );
  return place ? (
    button
  ) : (
    <Banner icon={MapPinOff} message={t('directory.location.off')}>
      {button}
    </Banner>
  );
}
