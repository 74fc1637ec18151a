import { gaps } from '@theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { BareInput, type BareInputProps } from './BareInput';
import { Labelled, outlineStyles, type LabelProps } from './Labelled';

/** The keyboard and typing aids that suit each kind of value. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  password: { autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // iOS brings a multiline field above the keyboard only if it grows instead of scrolling.
  paragraph: {
    multiline: true,
    scrollEnabled: false,
    textAlignVertical: 'top',
  },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps
  extends LabelProps, Omit<BareInputProps, 'onFocus' | 'onBlur'> {
  kind?: keyof typeof KINDS;
  /** Goes between the label and the box. */
  suggestions?: ReactNode;
  onFocusChange?(isFocused: boolean): void;
}

export function TextBox({
  label,
  optional,
  hint,
  error,
  kind = 'text',
  suggestions,
  onFocusChange,
  ...input
}: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      {suggestions}
      <View
        style={[
          outlineStyles.box,
          isFocused && outlineStyles.focused,
          error ? outlineStyles.invalid : null,
        ]}
      >
        <BareInput
          aria-label={label}
          // iOS's number pads have no return key, and get this button above them.
          inputAccessoryViewButtonLabel={t(
            input.enterKeyHint === 'next' ? 'common.next' : 'common.done',
          )}
          secureTextEntry={kind === 'password' && !isRevealed}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={kind === 'paragraph' && styles.paragraph}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            look="bare"
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    minHeight: 88,

    paddingTop: gaps.cards,
    paddingBottom: gaps.cards,
  },
});
