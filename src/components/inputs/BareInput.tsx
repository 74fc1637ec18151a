import { colors, gaps, sizes, textStyles } from '@theme';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Text entry in the app's type, filling the box that its parent draws. */
export function BareInput({ style, ...rest }: BareInputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingLeft: 0,
    paddingRight: gaps.cards,
    color: colors.text,
  },
});
