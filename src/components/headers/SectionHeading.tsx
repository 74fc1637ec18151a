import { gaps } from '@theme';
import { FormikContext } from 'formik';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

export function SectionHeading({ title }: { title: string }): ReactNode {
  // In a form, red means an error.
  const isInForm = useContext(FormikContext) !== undefined;
  return (
    <AppText
      role="heading"
      variant="label"
      color={isInForm ? 'text' : 'dangerText'}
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
