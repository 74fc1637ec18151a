import { openingWords } from '@guaya/domain';
import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { toApiError, type ApiError } from '@services/ApiError';
import { colors, gaps } from '@theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../buttons/ActionButton';
import { IconButton, type IconAction } from '../buttons/IconButton';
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
  /** Stands beside the box for as long as they are offered. */
  quickRepliesAction?: IconAction;
  disabled?: boolean;
}

/** The message box of a conversation, for a page's footer. */
export function Composer({
  placeholder,
  maxLength,
  onSend,
  initialText = '',
  quickReplies,
  quickRepliesAction,
  disabled,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const [text, setText] = useState(initialText);
  const [apiError, setApiError] = useState<ApiError | null>(null);
  const isEmpty = text.trim() === '';

  const sending = useAsyncAction(async () => {
    setApiError(null);
    try {
      await onSend(text.trim());
      // Whatever was typed meanwhile is the start of the next message.
      setText(typed => typed.replace(text, ''));
    } catch (error) {
      setApiError(toApiError(error));
    }
  });

  return (
    <>
      {apiError && !isEmpty && (
        <Banner tone="danger" message={messageFor(apiError)}>
          {!apiError.isRefusal && apiError.status !== 429 && (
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
          choices={[...new Set(quickReplies)].map(reply => ({
            value: reply,
            label: openingWords(reply),
          }))}
          selected={null}
          onPress={setText}
        />
      )}
      <Row>
        {quickRepliesAction && isEmpty && (
          <IconButton {...quickRepliesAction} />
        )}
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
        <IconButton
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
