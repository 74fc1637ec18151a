import {
  ActionButton,
  Banner,
  Column,
  Labelled,
  useFormField,
} from '@components';
import { townCentredAt, townNamed, type Coordinates } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useLocation } from '@hooks/device/useLocation';
import { useFormikContext } from 'formik';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheet, TownSheet } from './SpotSheets';

interface SpotValues {
  city: string;
  lat: number | null;
  lon: number | null;
}

function withSpot(
  values: SpotValues,
  spot: Coordinates | undefined,
): SpotValues {
  return { ...values, lat: spot?.lat ?? null, lon: spot?.lon ?? null };
}

/** The form's position. Until an exact one is marked, it follows the city. */
function useSpot(): [Coordinates | null, (spot: Coordinates) => void] {
  const { values, setValues } = useFormikContext<SpotValues>();
  const { city, lat, lon } = values;
  const spot = lat === null || lon === null ? null : { lat, lon };
  const town = townNamed(city);
  const lastTown = useRef(town);

  useEffect(() => {
    if (town !== lastTown.current && (!spot || townCentredAt(spot))) {
      // During an effect on a phone, Formik would hand an updater the old values.
      setValues(withSpot(values, town));
    }
    lastTown.current = town;
  });

  return [spot, next => setValues(latest => withSpot(latest, next))];
}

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
  const [spot, setSpot] = useSpot();
  const [sheet, setSheet] = useState<'map' | 'town' | null>(null);
  const choosing = { onChoose: setSpot, onClose: () => setSheet(null) };

  async function markHere(): Promise<void> {
    const position = await locate();
    if (position) {
      setSpot(position);
    }
  }

  return (
    <Labelled label={t('workshops.spot.label')} error={error}>
      <Column gap="small">
        {spot && <SpotStatus spot={spot} />}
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
        {(!spot || townCentredAt(spot)) && (problem || error) && (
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
