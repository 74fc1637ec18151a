import { colors } from '@theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The square of a checkbox. The row around it is the control. */
export function TickBox({
  isTicked,
  isInvalid,
}: {
  isTicked: boolean;
  isInvalid?: boolean;
}): ReactNode {
  return (
    <View
      style={[
        styles.box,
        isTicked && styles.ticked,
        isInvalid && styles.invalid,
      ]}
    >
      {isTicked && <Check size={18} strokeWidth={3} color={colors.onBrand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
  invalid: { borderColor: colors.danger },
});
