import { MIDDLE_OF_COLOMBIA, type Coordinates } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { corners } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SpotMapProps {
  title: string;
  spot: Coordinates | null;
  /** Without it the map is a small picture, which a finger scrolls past. */
  onMove?(spot: Coordinates): void;
}

/** One workshop on the map. Draws nothing in a build without one. */
export function SpotMap({ title, spot, onMove }: SpotMapProps): ReactNode {
  const { PinMap } = useDevice();
  return (
    PinMap && (
      <View style={[styles.frame, !onMove && styles.picture]}>
        <PinMap
          pins={
            spot ? [{ id: 'spot', title, lat: spot.lat, lon: spot.lon }] : []
          }
          center={MIDDLE_OF_COLOMBIA}
          onPressMap={onMove}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: { height: 340, borderRadius: corners.input, overflow: 'hidden' },
  picture: { height: 150, pointerEvents: 'none' },
});
