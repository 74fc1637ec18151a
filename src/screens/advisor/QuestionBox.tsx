import { AppText, Banner, Composer } from '@components';
import {
  ADVISOR_MESSAGES_A_DAY,
  MAX_ADVISOR_QUESTION,
  type AdvisorChat,
} from '@guaya/domain';
import { useIsOnline } from '@hooks/runtime';
import { useFaultWords } from '@hooks/words';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface QuestionBoxProps {
  chat: AdvisorChat | undefined;
  onAsk(message: string): Promise<void>;
}

/** Why no question can be sent just now, in the user's words. */
function useObstacle(chat: AdvisorChat | undefined): string | null {
  const { t } = useTranslation();
  const wordsFor = useFaultWords();
  if (!useIsOnline()) {
    return t('advisor.offline');
  }
  if (chat && !chat.configured) {
    return wordsFor({ code: 'advisorNotConfigured' });
  }
  if (chat && chat.leftToday <= 0) {
    const details = { limit: ADVISOR_MESSAGES_A_DAY };
    return wordsFor({ code: 'advisorLimitReached', details });
  }
  return null;
}

export function QuestionBox({ chat, onAsk }: QuestionBoxProps): ReactNode {
  const { t } = useTranslation();
  const obstacle = useObstacle(chat);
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
