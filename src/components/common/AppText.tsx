import { colors, textStyles, type ColorName, type TextVariant } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' || variant === 'label'
    ? 'secondaryText'
    : 'text',
  centered,
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, text that cannot shrink runs off the screen instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
