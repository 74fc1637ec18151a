import { useBarInsets } from '@hooks/common/useBarInsets';
import { useNavigation } from '@react-navigation/native';
import { colors, gaps, sizes } from '@theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconAction } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  action?: IconAction | IconAction[];
}

export function TitleBar({
  title,
  subtitle,
  action,
  isTab,
}: TitleBarProps & { isTab: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useBarInsets();
  return (
    <Row gap="cards" style={[styles.bar, { paddingTop: top + gaps.small }]}>
      {!isTab && navigation.canGoBack() && (
        <IconButton
          look="onBrand"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          color="onBrand"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onBrandMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {[action ?? []].flat().map(one => (
        <IconButton key={one.label} look="onBrand" {...one} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: gaps.gutter,
    paddingBottom: gaps.small,
    backgroundColor: colors.brand,
  },
  titles: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
