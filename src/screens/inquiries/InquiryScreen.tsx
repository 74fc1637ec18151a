import {
  Composer,
  LoadedPage,
  MessageBubble,
  MessageList,
  TitledPage,
  StaleNotice,
} from '@components';
import { MAX_INQUIRY_TEXT, type Conversation } from '@guaya/domain';
import { useDrafts } from '@hooks/drafts';
import {
  useConversation,
  useSendMessage,
  useUnsentMessages,
} from '@hooks/inquiries';
import { useSides } from '@hooks/sides';
import { useDateWords } from '@hooks/words';
import type { RouteProps } from '@navigation/types';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InquirySubject } from './InquirySubject';

function Messages({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateWords();
  const { mine } = useSides();
  const unsent = useUnsentMessages(conversation.id);
  return (
    <>
      {conversation.messages.map(({ id, text, author, createdAt }) => (
        <MessageBubble
          key={id}
          text={text}
          isMine={author === mine}
          caption={dates.dayAndTime(createdAt, 'brief')}
        />
      ))}
      {unsent.map(({ id, title }) => (
        <MessageBubble
          key={id}
          text={title}
          isMine
          caption={t('outbox.isWaiting')}
        />
      ))}
    </>
  );
}

function ReplyBox({ inquiryId }: { inquiryId: string }): ReactNode {
  const { t } = useTranslation();
  const { mine } = useSides();
  const sendMessage = useSendMessage(inquiryId);
  const { resumed, draftOf } = useDrafts({ isEdit: false });
  return (
    <Composer
      placeholder={t('inquiries.write')}
      maxLength={MAX_INQUIRY_TEXT}
      initialText={resumed?.title}
      quickReplies={t(`inquiries.quickReplies.${mine}`, {
        returnObjects: true,
      })}
      onSend={text => sendMessage(text, draftOf({ text }))}
    />
  );
}

export function InquiryScreen({
  route,
  navigation,
}: RouteProps<'Inquiry'>): ReactNode {
  const { t } = useTranslation();
  const { mine, theirs } = useSides();
  const read = useConversation(route.params.inquiryId);

  function book({ workshopId, motorcycle }: Conversation): void {
    if (mine === 'owner') {
      navigation.navigate('BookAppointment', {
        workshopId,
        motorcycleId: motorcycle?.id,
      });
    } else {
      navigation.navigate('FindCustomer', {
        next: { screen: 'CounterBooking' },
      });
    }
  }

  return (
    <LoadedPage title={t('inquiries.title')} read={read}>
      {conversation => (
        <TitledPage
          title={conversation[theirs].name}
          subtitle={t(`inquiries.statuses.${conversation.status}`)}
          action={{
            icon: CalendarPlus,
            label: t(`inquiries.book.${mine}`),
            onPress: () => book(conversation),
          }}
          footer={<ReplyBox inquiryId={conversation.id} />}
        >
          <MessageList>
            <InquirySubject
              inquiry={conversation}
              onBook={() => book(conversation)}
            />
            <Messages conversation={conversation} />
            <StaleNotice read={read} />
          </MessageList>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
