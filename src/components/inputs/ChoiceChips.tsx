import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChoiceChipsProps<Value> {
  choices: Choice<Value>[];
  selected: Value | Value[] | null | undefined;
  onPress(value: Value): void;
  /** Wraps onto more lines. Without it the chips scroll out to the gutter's edge. */
  wrap?: boolean;
  /** Fills the width with tighter chips, for a screen's own tabs. */
  fit?: boolean;
}

export function ChoiceChips<Value extends string>({
  choices,
  selected,
  onPress,
  wrap,
  fit,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = choices.map(({ value, label, count }) => {
    const isSelected = Array.isArray(selected)
      ? selected.includes(value)
      : selected === value;
    return (
      <Tappable
        key={value}
        aria-selected={isSelected}
        onPress={() => onPress(value)}
        style={[
          styles.chip,
          fit && styles.fitted,
          isSelected && styles.selected,
        ]}
      >
        <AppText variant="strong" color={isSelected ? 'onBrand' : 'text'}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="strong"
            color={isSelected ? 'action' : 'secondaryText'}
          >
            {count}
          </AppText>
        )}
      </Tappable>
    );
  });

  return wrap || fit ? (
    <Row wrap gap={fit ? 'tiny' : 'small'}>
      {chips}
    </Row>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 290,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: corners.round,
    backgroundColor: colors.brandWash,
  },
  fitted: { flexGrow: 1, paddingHorizontal: gaps.small },
  selected: { backgroundColor: colors.brand },
  scroller: { flexGrow: 0, marginHorizontal: -gaps.gutter },
  scrolled: { gap: gaps.small, paddingHorizontal: gaps.gutter },
});
