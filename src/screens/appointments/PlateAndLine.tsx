import { AppText, Column, PlateBadge } from '@components';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PlateAndLineProps {
  plate: string;
  model: string | null;
}

/** A motorcycle at the end of a row. */
export function PlateAndLine({ plate, model }: PlateAndLineProps): ReactNode {
  return (
    <Column style={styles.motorcycle}>
      <PlateBadge plate={plate} />
      {model && (
        <AppText variant="caption" numberOfLines={1} style={styles.model}>
          {model}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  motorcycle: { alignItems: 'center' },
  model: { maxWidth: 104 },
});
