import type { Coordinates } from '@guaya/domain';
import type { Region } from 'react-native-maps';

// In degrees, each about 111 km in Colombia.
const A_FEW_BLOCKS = 0.006;
const THE_COUNTRY = 10;
const ROOM_FOR_PINS = 1.5;

function middleAndSpan(degrees: number[]): [number, number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  const span = Math.max((most - least) * ROOM_FOR_PINS, A_FEW_BLOCKS);
  return [(least + most) / 2, span];
}

/** The part of the map that shows every pin, or the country around `center`. */
export function regionAround(pins: Coordinates[], center: Coordinates): Region {
  if (pins.length === 0) {
    return {
      latitude: center.lat,
      longitude: center.lon,
      latitudeDelta: THE_COUNTRY,
      longitudeDelta: THE_COUNTRY,
    };
  }
  const [latitude, latitudeDelta] = middleAndSpan(pins.map(pin => pin.lat));
  const [longitude, longitudeDelta] = middleAndSpan(pins.map(pin => pin.lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
