import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="dangerText"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: gaps.sections - gaps.cards,
    marginBottom: -gaps.tiny,
    letterSpacing: 1.2,
  },
});
