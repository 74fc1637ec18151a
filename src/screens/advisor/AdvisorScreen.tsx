import {
  ActionButton,
  ChoiceChips,
  EmptyState,
  MessageBubble,
  MessageList,
  NotLoaded,
  ScrollBody,
  TitledPage,
  Toolbar,
} from '@components';
import { messagesLeft, type ChatMessage, type Motorcycle } from '@guaya/domain';
import { useAdvisor } from '@hooks/advisor/useAdvisor';
import { useAdvisorSubject } from '@hooks/advisor/useAdvisorSubject';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionBox } from './QuestionBox';
import { QuestionBubble } from './QuestionBubble';

function Invitation({
  subject,
}: {
  subject: Motorcycle | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Sparkles}
      tone="attention"
      title={t('advisor.emptyTitle')}
      body={
        subject
          ? t('advisor.emptyBodyAbout', {
              brand: subject.brand,
              model: subject.model,
            })
          : t('advisor.emptyBody')
      }
    />
  );
}

function ChatLine({
  message,
  garage,
}: {
  message: ChatMessage;
  garage: Motorcycle[];
}): ReactNode {
  return message.role === 'user' ? (
    <QuestionBubble {...message} garage={garage} />
  ) : (
    <MessageBubble text={message.text} isMine={false} />
  );
}

function Conversation({
  messages,
  hasEarlier,
  garage,
}: {
  messages: ChatMessage[];
  hasEarlier: boolean;
  garage: Motorcycle[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [oldest] = messages;
  const lines = messages.map(message => (
    <ChatLine key={message.id} message={message} garage={garage} />
  ));
  if (messages.at(-1)?.role === 'user') {
    lines.push(<MessageBubble text={t('advisor.thinking')} isMine={false} />);
  }
  return (
    <MessageList newest={lines.at(-1)}>
      {hasEarlier && oldest && (
        <ActionButton
          look="outline"
          needsConnection
          label={t('advisor.earlier')}
          onPress={() =>
            navigation.navigate('EarlierQuestions', { before: oldest.id })
          }
        />
      )}
      {lines.slice(0, -1)}
    </MessageList>
  );
}

export function AdvisorScreen(): ReactNode {
  const { t } = useTranslation();
  const garage = useMotorcycles().data ?? [];
  const { subject, choose } = useAdvisorSubject(garage);
  const { chat, messages, ask } = useAdvisor(subject?.id ?? null);
  const now = useCurrentTime();
  const left = chat.data ? messagesLeft(chat.data, now) : 0;

  return (
    <TitledPage
      title={t('tabs.Advisor')}
      subtitle={
        chat.data?.configured
          ? t('advisor.leftToday', { count: left })
          : undefined
      }
      footer={<QuestionBox chat={chat.data} left={left} onAsk={ask} />}
    >
      {garage.length > 1 && (
        <Toolbar>
          <ChoiceChips
            choices={garage.map(({ id, plate, model }) => ({
              value: id,
              label: `${plate} · ${model}`,
            }))}
            selected={subject?.id}
            onPress={choose}
          />
        </Toolbar>
      )}
      {chat.data && messages?.length ? (
        <Conversation
          messages={messages}
          hasEarlier={chat.data.hasEarlier}
          garage={garage}
        />
      ) : (
        <ScrollBody>
          {messages ? (
            <Invitation subject={subject} />
          ) : (
            <NotLoaded read={chat} />
          )}
        </ScrollBody>
      )}
    </TitledPage>
  );
}
