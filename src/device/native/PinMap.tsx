import { useIsFocused } from '@react-navigation/native';
import { colors } from '@theme';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import type { PinMapProps } from '../types';
import { regionAround } from './mapRegion';

interface MapPress {
  nativeEvent: { coordinate: LatLng; action?: string };
}

function FocusedMap({
  pins,
  center,
  selectedId,
  onPressPin,
  onPressMap,
}: PinMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const isPlacingPin = useRef(false);
  const region = regionAround(pins, center);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    // Android crashes when asked to frame a map that has no size yet.
    if (isReady && hasSize && !isPlacingPin.current) {
      map.current?.animateToRegion({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      });
    }
  }, [isReady, hasSize, latitude, longitude, latitudeDelta, longitudeDelta]);

  function pressMap({ nativeEvent: { coordinate, action } }: MapPress): void {
    if (onPressMap && action !== 'marker-press') {
      // From here on the zoom is the user's: framing would undo it at each press.
      isPlacingPin.current = true;
      onPressMap({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSize(layout.width > 0 && layout.height > 0)
      }
      onMapReady={() => setReady(true)}
      onPress={pressMap}
      // Google reports a press on a shop's label apart from one on the map.
      onPoiClick={pressMap}
    >
      {pins.map(({ id, title, lat, lon }) => (
        <Marker
          key={id}
          identifier={id}
          title={title}
          coordinate={{ latitude: lat, longitude: lon }}
          pinColor={id === selectedId ? colors.action : colors.danger}
          onPress={() => onPressPin?.(id)}
        />
      ))}
    </MapView>
  );
}

/** On Android, a map that is covered before it has loaded comes back without its pins. */
export function PinMap(props: PinMapProps): ReactNode {
  return useIsFocused() && <FocusedMap {...props} />;
}
