import {
  pinFitsCity,
  townCentredAt,
  townNamed,
  type Coordinates,
  type Pin,
} from '@guaya/domain';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState } from 'react';

interface SpotValues {
  city: string;
  lat: number | null;
  lon: number | null;
}

interface SpotState {
  spot: Coordinates | null;
  /** The exact spot that a change of city has put aside. */
  formerSpot: Coordinates | null;
  mark(spot: Coordinates): void;
}

function spotOf({ lat, lon }: SpotValues): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function withSpot(
  values: SpotValues,
  spot: Coordinates | undefined,
): SpotValues {
  return { ...values, lat: spot?.lat ?? null, lon: spot?.lon ?? null };
}

/** The form's position: its pin while that fits the city, and otherwise the city's centre. */
export function useSpot(): SpotState {
  const { values, initialValues, setValues } = useFormikContext<SpotValues>();
  const { city } = values;
  const [marked, setMarked] = useState<Pin>();
  const saved = spotOf(initialValues);
  const pin =
    marked ??
    (saved && { spot: saved, city: initialValues.city, isJustMarked: false });
  const fits = pin !== null && pinFitsCity(pin, city);
  const lastCity = useRef(city);

  useEffect(() => {
    if (city !== lastCity.current) {
      lastCity.current = city;
      // During an effect on a phone, Formik would hand an updater the old values.
      setValues(withSpot(values, fits ? pin.spot : townNamed(city)));
    }
  });

  return {
    spot: spotOf(values),
    formerSpot: pin && !fits && !townCentredAt(pin.spot) ? pin.spot : null,
    mark(spot) {
      setMarked({ spot, city, isJustMarked: !townCentredAt(spot) });
      setValues(latest => withSpot(latest, spot));
    },
  };
}
