import {
  AboveKeyboard,
  AppText,
  BrandBackdrop,
  Column,
  GuayaMark,
  IconButton,
} from '@components';
import { useBarInsets } from '@hooks/common/useBarInsets';
import { gaps } from '@theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

interface BrandPageProps {
  subtitle: string;
  onBack?(): void;
  children: ReactNode;
}

/** The navy page with the logo, before anyone has signed in. */
export function BrandPage({
  subtitle,
  onBack,
  children,
}: BrandPageProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useBarInsets();
  return (
    <Column fill>
      <BrandBackdrop />
      <AboveKeyboard style={[styles.page, { paddingTop: top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + gaps.gutter },
          ]}
        >
          <View style={styles.brand}>
            <GuayaMark size={72} />
            <AppText role="heading" variant="display" color="onBrand">
              Guaya
            </AppText>
            <AppText color="onBrandMuted" centered>
              {subtitle}
            </AppText>
          </View>
          {children}
          {onBack && (
            <IconButton
              look="onBrand"
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
        </ScrollView>
      </AboveKeyboard>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: gaps.cards,
    padding: gaps.gutter,
  },
  brand: { alignItems: 'center', paddingVertical: gaps.cards },
  back: { position: 'absolute', top: gaps.small, left: gaps.gutter },
});
