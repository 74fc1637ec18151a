import { Column, MessageBubble, PagedList, TitledPage } from '@components';
import { useExchangesBefore } from '@hooks/advisor/useAdvisor';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import type { RouteProps } from '@navigation/types';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionBubble } from './QuestionBubble';

export function EarlierQuestionsScreen({
  route,
}: RouteProps<'EarlierQuestions'>): ReactNode {
  const { t } = useTranslation();
  const garage = useMotorcycles().data ?? [];
  return (
    <TitledPage
      title={t('advisor.earlier')}
      subtitle={t('advisor.newestFirst')}
    >
      <PagedList
        read={useExchangesBefore(route.params.before)}
        renderItem={({ question, answer, motorcycleId, createdAt }) => (
          <Column gap="small">
            <QuestionBubble
              text={question}
              motorcycleId={motorcycleId}
              createdAt={createdAt}
              garage={garage}
            />
            <MessageBubble text={answer} isMine={false} />
          </Column>
        )}
        empty={{
          icon: Sparkles,
          title: t('advisor.noneEarlier'),
          body: t('advisor.allInChat'),
        }}
      />
    </TitledPage>
  );
}
