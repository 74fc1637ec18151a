import {
  ActionButton,
  Composer,
  EmptyState,
  LoadedPage,
  MessageBubble,
  MessageList,
  StaleNotice,
  TitledPage,
} from '@components';
import {
  MAX_INQUIRY_TEXT,
  type Conversation,
  type Inquiry,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { isMissing } from '@hooks/data/isMissing';
import { useConversation } from '@hooks/inquiries/useInquiries';
import { useCommand } from '@hooks/outbox/useCommand';
import { useIsOnlyOnPhone } from '@hooks/outbox/usePending';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { InquirySubject } from './InquirySubject';

function Message({
  id,
  text,
  author,
  createdAt,
}: Conversation['messages'][number]): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { mine } = useViewerSide();
  const caption = useIsOnlyOnPhone(id)
    ? t('outbox.isWaiting')
    : dates.dayAndTime(createdAt, 'brief');
  return (
    <MessageBubble text={text} isMine={author === mine} caption={caption} />
  );
}

function ReplyBox({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useTranslation();
  const { mine, theirs } = useViewerSide();
  const sendMessage = useCommand('sendMessage');
  const refused = useRefusedPayload('sendMessage');
  return (
    <Composer
      placeholder={t('inquiries.write')}
      maxLength={MAX_INQUIRY_TEXT}
      initialText={refused?.text}
      quickReplies={t(`inquiries.quickReplies.${mine}`, {
        returnObjects: true,
      })}
      onSend={text =>
        sendMessage(
          { id: uuid(), inquiryId: inquiry.id, text },
          inquiry[theirs].name,
        )
      }
    />
  );
}

/** Follows the last message, where it stays in sight however long they talk. */
function BookButton({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mine } = useViewerSide();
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
  const { mine } = useViewerSide();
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
  const { theirs } = useViewerSide();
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
          footer={<ReplyBox inquiry={conversation} />}
        >
          <MessageList>
            <InquirySubject inquiry={conversation} />
            {conversation.messages.map(message => (
              <Message key={message.id} {...message} />
            ))}
            <StaleNotice read={read} />
            <BookButton inquiry={conversation} />
          </MessageList>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
