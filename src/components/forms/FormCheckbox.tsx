import { colors, gaps } from '@theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';
import { ErrorLine } from '../inputs/Labelled';
import { useFormField } from './useFormField';

export function FormCheckbox({
  name,
  label,
}: {
  name: string;
  label: string;
}): ReactNode {
  const { value, setValue, error } = useFormField<boolean>(name);
  return (
    <Column gap="tiny">
      <Tappable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => setValue(!value)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            value && styles.ticked,
            error ? styles.invalid : null,
          ]}
        >
          {value && <Check size={18} strokeWidth={3} color={colors.onBrand} />}
        </View>
        <AppText>{label}</AppText>
      </Tappable>
      <ErrorLine error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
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
