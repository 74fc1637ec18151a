import {
  ActionButton,
  Banner,
  Column,
  Labelled,
  useFormField,
} from '@components';
import { townCentredAt, type Coordinates } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useLocation } from '@hooks/device/useLocation';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheet, TownSheet } from './SpotSheets';
import { useSpot } from './useSpot';

function SpotStatus({ spot }: { spot: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const town = townCentredAt(spot);
  return town ? (
    <Banner message={t('workshops.spot.approximate', { town: town.name })} />
  ) : (
    <Banner tone="success" message={t('workshops.spot.exact')} />
  );
}

/** Where the workshop is: by GPS, on the map, or failing both by its town. */
export function SpotField(): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useDevice();
  const { problem, locate } = useLocation();
  const { error } = useFormField('lat');
  const { spot, formerSpot, mark } = useSpot();
  const [sheet, setSheet] = useState<'map' | 'town' | null>(null);
  const isExact = spot !== null && !townCentredAt(spot);
  const choosing = { onChoose: mark, onClose: () => setSheet(null) };

  async function markHere(): Promise<void> {
    const position = await locate();
    if (position) {
      mark(position);
    }
  }

  return (
    <Labelled label={t('workshops.spot.label')} error={error}>
      <Column gap="small">
        {formerSpot && (
          <Banner tone="attention" message={t('workshops.spot.cityChanged')}>
            <ActionButton
              look="outline"
              label={t('workshops.spot.keep')}
              onPress={() => mark(formerSpot)}
            />
          </Banner>
        )}
        {spot && !error && <SpotStatus spot={spot} />}
        <ActionButton
          look="brand"
          icon={LocateFixed}
          label={t('workshops.spot.here')}
          onPress={markHere}
        />
        {problem && (
          <Banner
            tone="attention"
            message={t(`workshops.spot.problems.${problem}`)}
          />
        )}
        {PinMap && (
          <ActionButton
            look="outline"
            icon={MapPin}
            label={t('workshops.spot.onMap')}
            onPress={() => setSheet('map')}
          />
        )}
        {(error || (problem && !isExact)) && (
          <ActionButton
            look="outline"
            label={t('workshops.spot.nearestTown')}
            onPress={() => setSheet('town')}
          />
        )}
      </Column>
      {sheet === 'map' && <MapSheet spot={spot} {...choosing} />}
      {sheet === 'town' && <TownSheet {...choosing} />}
    </Labelled>
  );
}
