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
  onAsk(message: string): Promise<void>;
}

/** Why no question can be sent just now, in the user's words. */
function useObstacle(chat: AdvisorChat | undefined): string | null {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  if (!useIsOnline()) {
    return t('advisor.offline');
  }
  if (chat && !chat.configured) {
    return messageFor({ code: 'advisorNotConfigured' });
  }
  if (chat && chat.leftToday <= 0) {
    const details = { limit: ADVISOR_MESSAGES_A_DAY };
    return messageFor({ code: 'advisorLimitReached', details });
  }
  return null;
}

export function QuestionBox({ chat, onAsk }: QuestionBoxProps): ReactNode {
  const { t } = useTranslation();
  const errorCode = useObstacle(chat);
  const starters = t('advisor.starters', { returnObjects: true });
  return (
    <>
      {errorCode && <Banner tone="attention" message={errorCode} />}
      <Composer
        placeholder={t('advisor.write')}
        maxLength={MAX_ADVISOR_QUESTION}
        quickReplies={chat?.messages.length === 0 ? starters : undefined}
        disabled={!chat || errorCode !== null}
        onSend={onAsk}
      />
      <AppText variant="caption" centered>
        {t('advisor.disclaimer')}
      </AppText>
    </>
  );
}
