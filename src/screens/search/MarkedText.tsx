import type { Marked } from '@guaya/domain';
import { colors } from '@theme';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** What a mark says: this is why they were found, or this is where they differ. */
export type MarkKind = keyof typeof styles;

interface MarkedTextProps {
  words: Marked[];
  kind: MarkKind;
}

/** Goes inside an `AppText`. */
export function MarkedText({ words, kind }: MarkedTextProps): ReactNode {
  return words.map(({ before, match, after }, place) => (
    <Fragment key={place}>
      {place > 0 && ' '}
      {before}
      {match ? <Text style={styles[kind]}>{match}</Text> : null}
      {after}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  match: { color: colors.text, backgroundColor: colors.actionSoft },
  difference: {
    color: colors.dangerText,
    backgroundColor: colors.dangerWash,
    textDecorationLine: 'underline',
  },
});
