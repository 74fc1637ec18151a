import { AppText, Column, Panel, Row } from '@components';
import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function SamplePost(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('safety.posts.sample')}
      style={styles.post}
    >
      <AppText variant="title" color="onBrand">
        PR
      </AppText>
      <AppText variant="display" color="onBrand">
        47
      </AppText>
      <AppText variant="title" color="onBrand">
        4503
      </AppText>
    </View>
  );
}

export function ReferencePostGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <AppText>{t('safety.posts.find')}</AppText>
      <Row gap="gutter">
        <SamplePost />
        <Column fill gap="small">
          <AppText variant="strong">{t('safety.posts.upper')}</AppText>
          <AppText variant="strong">{t('safety.posts.lower')}</AppText>
        </Column>
      </Row>
      <AppText>{t('safety.posts.tell')}</AppText>
      {/* Not a button: iOS may refuse to dial a number with a #. */}
      <AppText selectable>{t('safety.posts.highwayPolice')}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  post: {
    alignItems: 'center',
    padding: gaps.cards,
    borderRadius: corners.input,
    backgroundColor: colors.successText,
  },
});
