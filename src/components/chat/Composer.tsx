import { useTask } from '@hooks/tasks';
import { useFaultWords } from '@hooks/words';
import { asFailure, type Failure } from '@services/failure';
import { colors, gaps } from '@theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../buttons/ActionButton';
import { DiscButton } from '../buttons/DiscButton';
import { Banner } from '../common/Banner';
import { Row } from '../common/layout';
import { LeaveGuard } from '../forms/LeaveGuard';
import { BareInput } from '../inputs/BareInput';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { outlineStyles } from '../inputs/Labelled';

interface ComposerProps {
  /** Also its label. */
  placeholder: string;
  maxLength: number;
  /** If it rejects, the cause is shown and the text stays. */
  onSend(text: string): Promise<unknown>;
  initialText?: string;
  /** Offered while the box is empty. A tap fills the box. */
  quickReplies?: string[];
  disabled?: boolean;
}

/** The message box of a conversation, for a page's footer. */
export function Composer({
  placeholder,
  maxLength,
  onSend,
  initialText = '',
  quickReplies,
  disabled,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const wordsFor = useFaultWords();
  const [text, setText] = useState(initialText);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isEmpty = text.trim() === '';

  const sending = useTask(async () => {
    setFailure(null);
    try {
      await onSend(text.trim());
      // Whatever was typed meanwhile is the start of the next message.
      setText(typed => typed.replace(text, ''));
    } catch (error) {
      setFailure(asFailure(error));
    }
  });

  return (
    <>
      {failure && !isEmpty && (
        <Banner tone="danger" message={wordsFor(failure)}>
          {!failure.isRefusal && failure.status !== 429 && (
            <ActionButton
              look="outline"
              label={t('common.retry')}
              disabled={disabled}
              onPress={sending.run}
            />
          )}
        </Banner>
      )}
      {quickReplies && isEmpty && !disabled && (
        <ChoiceChips
          choices={quickReplies.map(reply => ({ value: reply, label: reply }))}
          selected={null}
          onPress={setText}
        />
      )}
      <Row>
        <View
          style={[outlineStyles.box, styles.box, disabled && styles.disabled]}
        >
          <BareInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={text}
            onChangeText={setText}
            maxLength={maxLength}
            editable={!disabled}
            style={styles.input}
          />
        </View>
        <DiscButton
          look="main"
          icon={SendHorizontal}
          label={t('common.send')}
          disabled={disabled || isEmpty || sending.isRunning}
          onPress={sending.run}
        />
      </Row>
      <LeaveGuard isUnsaved={!isEmpty} isSaving={sending.isRunning} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  disabled: { backgroundColor: colors.page },
  input: { maxHeight: 120, paddingTop: gaps.cards, paddingBottom: gaps.cards },
});
