import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

/** A labelled value on a detail screen. Draws nothing without the value. */
export function LabelledValue({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <View accessible>
      <AppText variant="label">{label}</AppText>
      <AppText variant="strong" selectable>
        {value}
      </AppText>
    </View>
  );
}
