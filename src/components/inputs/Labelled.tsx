import { colors, corners, gaps, sizes } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';

export interface LabelProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

export function ErrorLine({ error }: { error: string | undefined }): ReactNode {
  return error ? (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      color="dangerText"
    >
      {error}
    </AppText>
  ) : null;
}

/** An input's label above it, and its error or hint below. */
export function Labelled({
  label,
  optional,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="tiny">
      <AppText variant="label">
        {optional ? t('common.optional', { label }) : label}
      </AppText>
      {children}
      <ErrorLine error={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

export const outlineStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gaps.cards,
    borderRadius: corners.input,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
});
