import { ActionButton, AppText, ChoiceChips, Sheet } from '@components';
import {
  MIDDLE_OF_COLOMBIA,
  townNamed,
  townsLike,
  type Coordinates,
} from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotMap } from './SpotMap';

interface SpotSheetProps {
  onChoose(spot: Coordinates): void;
  onClose(): void;
}

export function MapSheet({
  spot,
  onChoose,
  onClose,
}: SpotSheetProps & { spot: Coordinates | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('workshops.spot.onMap')} onClose={onClose}>
      <AppText>{t('workshops.spot.mapHint')}</AppText>
      <SpotMap
        title={t('workshops.sections.workshop')}
        spot={spot}
        onMove={onChoose}
      />
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function TownSheet({ onChoose, onClose }: SpotSheetProps): ReactNode {
  const { t } = useTranslation();
  const names = townsLike('')
    .map(({ name }) => name)
    .sort();
  return (
    <Sheet title={t('workshops.spot.nearestTown')} onClose={onClose}>
      <ChoiceChips
        wrap
        choices={names.map(name => ({ value: name, label: name }))}
        selected={null}
        onPress={name => {
          onChoose(townNamed(name) ?? MIDDLE_OF_COLOMBIA);
          onClose();
        }}
      />
    </Sheet>
  );
}
