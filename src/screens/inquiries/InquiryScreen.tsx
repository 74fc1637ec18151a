import {
  ActionButton,
  Composer,
  EmptyState,
  LoadedPage,
  MessageBubble,
  MessageList,
  TitledPage,
  StaleNotice,
} from '@components';
import {
  MAX_INQUIRY_TEXT,
  type Conversation,
  type Inquiry,
} from '@guaya/domain';
import { useDrafts } from '@hooks/drafts';
import {
  useConversation,
  useSendMessage,
  useUnsentMessages,
} from '@hooks/inquiries';
import { isMissing } from '@hooks/missing';
import { useSides } from '@hooks/sides';
import { useDateWords } from '@hooks/words';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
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

/** Follows the last message, where it stays in sight however long they talk. */
function BookButton({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mine } = useSides();
  const { id, workshopId, workshop, motorcycle } = inquiry;
  if (mine === 'owner' && !workshop.listed) {
    return null;
  }
  return (
    <ActionButton
      look="outline"
      icon={CalendarPlus}
      label={t(`inquiries.book.${mine}`)}
      onPress={() =>
        mine === 'owner'
          ? navigation.navigate('BookAppointment', {
              workshopId,
              motorcycleId: motorcycle?.id,
            })
          : navigation.navigate('InquiryBooking', { inquiryId: id })
      }
    />
  );
}

/** A conversation goes with either side's account, but its notification may linger. */
function DeletedInquiry(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mine } = useSides();
  return (
    <TitledPage title={t('inquiries.title')}>
      <EmptyState
        icon={MessagesSquare}
        title={t('inquiries.deleted.title')}
        body={t(`inquiries.deleted.body.${mine}`)}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </TitledPage>
  );
}

export function InquiryScreen({ route }: RouteProps<'Inquiry'>): ReactNode {
  const { t } = useTranslation();
  const { theirs } = useSides();
  const read = useConversation(route.params.inquiryId);
  if (isMissing(read)) {
    return <DeletedInquiry />;
  }
  return (
    <LoadedPage title={t('inquiries.title')} read={read}>
      {conversation => (
        <TitledPage
          title={conversation[theirs].name}
          subtitle={t(`inquiries.statuses.${conversation.status}`)}
          footer={<ReplyBox inquiryId={conversation.id} />}
        >
          <MessageList>
            <InquirySubject inquiry={conversation} />
            <Messages conversation={conversation} />
            <StaleNotice read={read} />
            <BookButton inquiry={conversation} />
          </MessageList>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
