import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../common/layout';
import { ChoiceChips } from '../inputs/ChoiceChips';
import type { LabelProps } from '../inputs/Labelled';
import { toggled } from './FormChoice';
import { FormText } from './FormText';
import { useFormField } from './useFormField';

const SEPARATOR = ', ';

interface FormPhrasesProps extends LabelProps {
  name: string;
  /** What people most often write here. */
  phrases: string[];
  placeholder?: string;
  onToggle?(phrase: string, isAdded: boolean): void;
}

/** Free text, which each chip adds its words to or takes them from. */
export function FormPhrases({
  name,
  phrases,
  onToggle,
  ...box
}: FormPhrasesProps): ReactNode {
  const { value, setValue } = useFormField<string>(name);
  const written = value.trim().split(SEPARATOR).filter(Boolean);

  function toggle(phrase: string): void {
    setValue(toggled(written, phrase).join(SEPARATOR));
    onToggle?.(phrase, !written.includes(phrase));
  }

  return (
    <FormText
      name={name}
      kind="paragraph"
      {...box}
      suggestions={
        <Column style={styles.chips}>
          <ChoiceChips
            wrap
            choices={phrases.map(phrase => ({ value: phrase, label: phrase }))}
            selected={written}
            onPress={toggle}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: gaps.tiny } });
