import { AppText, Tappable } from '@components';
import { colors, gaps, sizes } from '@theme';
import { getIn, useFormikContext } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface MoreFieldsProps {
  label: string;
  /** The fields inside. If one starts with a value, they start in view. */
  names: string[];
  children: ReactNode;
}

/** Keeps what is seldom asked at a counter one tap away. */
export function MoreFields({
  label,
  names,
  children,
}: MoreFieldsProps): ReactNode {
  const { values } = useFormikContext();
  const [isOpen, setOpen] = useState(() =>
    names.some(name => getIn(values, name)),
  );
  // Keeps the row from redrawing on every keystroke in the form.
  const opener = useMemo(
    () => (
      <Tappable onPress={() => setOpen(true)} style={styles.opener}>
        <ChevronDown size={sizes.icon} color={colors.text} />
        <AppText variant="strong">{label}</AppText>
      </Tappable>
    ),
    [label],
  );
  return isOpen ? children : opener;
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    marginVertical: -gaps.small,
  },
});
