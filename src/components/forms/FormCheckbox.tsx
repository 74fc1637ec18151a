import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';
import { ErrorLine } from '../inputs/Labelled';
import { TickBox } from '../inputs/TickBox';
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
        <TickBox isTicked={value} isInvalid={Boolean(error)} />
        <AppText>{label}</AppText>
      </Tappable>
      <ErrorLine error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
});
