import { regionAround } from '../../src/device/native/mapRegion';

const bogota = { lat: 4.6486, lon: -74.0628 };
const medellin = { lat: 6.2442, lon: -75.5812 };
const leticia = { lat: -4.2153, lon: -69.9406 };

function shows(region, { lat, lon }) {
  return (
    Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(lon - region.longitude) < region.longitudeDelta / 2
  );
}

test('every pin is inside the frame, on either side of the equator', () => {
  const pins = [bogota, medellin, leticia];
  const region = regionAround(pins, bogota);
  expect(pins.filter(pin => !shows(region, pin))).toEqual([]);
});

test('a lone pin is shown with the blocks around it', () => {
  const twoBlocksNorth = { ...medellin, lat: medellin.lat + 0.002 };
  expect(shows(regionAround([medellin], bogota), twoBlocksNorth)).toBe(true);
});

test('a map with no pins looks at its centre', () => {
  expect(regionAround([], bogota)).toMatchObject({
    latitude: bogota.lat,
    longitude: bogota.lon,
  });
});
