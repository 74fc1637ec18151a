import { AppText, Banner, Composer } from '@components';
import {
  ADVISOR_MESSAGES_A_DAY,
  MAX_ADVISOR_QUESTION,
  type AdvisorChat,
} from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useIsOnline } from '@hooks/common/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface QuestionBoxProps {
  chat: AdvisorChat | undefined;
  /** How many messages may still be sent today. */
  left: number;
  onAsk(message: string): Promise<void>;
}

/** Why no question can be sent just now, in the user's words. */
function useObstacle(
  chat: AdvisorChat | undefined,
  left: number,
): string | null {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  if (!useIsOnline()) {
    return t('advisor.offline');
  }
  if (chat && !chat.configured) {
    return messageFor({ code: 'advisorNotConfigured' });
  }
  if (chat && left <= 0) {
    const details = { limit: ADVISOR_MESSAGES_A_DAY };
    return messageFor({ code: 'advisorLimitReached', details });
  }
  return null;
}

export function QuestionBox({
  chat,
  left,
  onAsk,
}: QuestionBoxProps): ReactNode {
  const { t } = useTranslation();
  const obstacle = useObstacle(chat, left);
  const starters = t('advisor.starters', { returnObjects: true });
  return (
    <>
      {obstacle && <Banner tone="attention" message={obstacle} />}
      <Composer
        placeholder={t('advisor.write')}
        maxLength={MAX_ADVISOR_QUESTION}
        quickReplies={chat?.messages.length === 0 ? starters : undefined}
        disabled={!chat || obstacle !== null}
        onSend={onAsk}
      />
      <AppText variant="caption" centered>
        {t('advisor.disclaimer')}
      </AppText>
    </>
  );
}
