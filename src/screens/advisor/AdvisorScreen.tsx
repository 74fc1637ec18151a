import {
  ChoiceChips,
  EmptyState,
  MessageBubble,
  MessageList,
  NotLoaded,
  TitledPage,
  Toolbar,
} from '@components';
import type { ChatMessage, Motorcycle } from '@guaya/domain';
import { useAdvisor } from '@hooks/advisor/useAdvisor';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionBox } from './QuestionBox';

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
  const dates = useDateFormat();
  const { role, text, motorcycleId, createdAt } = message;
  if (role === 'assistant') {
    return <MessageBubble text={text} isMine={false} />;
  }
  const when = dates.dayAndTime(createdAt, 'brief');
  const plate = garage.find(({ id }) => id === motorcycleId)?.plate;
  return (
    <MessageBubble
      text={text}
      isMine
      caption={plate ? `${plate} · ${when}` : when}
    />
  );
}

export function AdvisorScreen(): ReactNode {
  const { t } = useTranslation();
  const garage = useMotorcycles().data ?? [];
  const [pickedId, setPickedId] = useState<string>();
  const subject = garage.find(({ id }) => id === pickedId) ?? garage[0];
  const { chat, messages, ask } = useAdvisor(subject?.id ?? null);

  return (
    <TitledPage
      title={t('tabs.Advisor')}
      subtitle={
        chat.data?.configured
          ? t('advisor.leftToday', { count: chat.data.leftToday })
          : undefined
      }
      footer={<QuestionBox chat={chat.data} onAsk={ask} />}
    >
      {garage.length > 1 && (
        <Toolbar>
          <ChoiceChips
            choices={garage.map(({ id, plate, model }) => ({
              value: id,
              label: `${plate} · ${model}`,
            }))}
            selected={subject?.id}
            onPress={setPickedId}
          />
        </Toolbar>
      )}
      <MessageList>
        {!messages && <NotLoaded read={chat} />}
        {messages?.length === 0 && <Invitation subject={subject} />}
        {messages?.map(message => (
          <ChatLine key={message.id} message={message} garage={garage} />
        ))}
        {messages?.at(-1)?.role === 'user' && (
          <MessageBubble text={t('advisor.thinking')} isMine={false} />
        )}
      </MessageList>
    </TitledPage>
  );
}
