import {
  ActionButton,
  Banner,
  EmptyState,
  LoadedPage,
  MessageBubble,
  MessageList,
  StaleNotice,
  TitledPage,
} from '@components';
import { inquiryStage, type Conversation } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { isMissing } from '@hooks/data/isMissing';
import type { Read } from '@hooks/data/useRead';
import { useConversation } from '@hooks/inquiries/useInquiries';
import { useIsOnlyOnPhone } from '@hooks/outbox/usePending';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockQuestion } from './BlockOwner';
import { InquiryOutcome } from './InquiryOutcome';
import { InquirySubject } from './InquirySubject';
import { ReplyBox } from './ReplyBox';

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

function ConversationPage({
  conversation,
  read,
}: {
  conversation: Conversation;
  read: Read<Conversation>;
}): ReactNode {
  const { t } = useTranslation();
  const { mine, theirs } = useViewerSide();
  const [asked, setAsked] = useState<'block' | 'unblock'>();
  const { blocked, ownerUserId } = conversation;
  const owner = { id: ownerUserId, name: conversation.owner.name };
  const block = {
    icon: Ban,
    label: t('inquiries.blocking.block.button'),
    onPress: () => setAsked('block'),
  };
  return (
    <TitledPage
      title={conversation[theirs].name}
      subtitle={t(`inquiries.statuses.${inquiryStage(conversation)}`)}
      action={mine === 'workshop' && !blocked ? block : undefined}
      footer={<ReplyBox conversation={conversation} />}
    >
      <MessageList>
        <InquirySubject inquiry={conversation} />
        {conversation.messages.map(message => (
          <Message key={message.id} {...message} />
        ))}
        <StaleNotice read={read} />
        <InquiryOutcome conversation={conversation} />
        {mine === 'workshop' && blocked && (
          <Banner message={t('inquiries.blocking.blocked', owner)}>
            <ActionButton
              look="outline"
              label={t('inquiries.blocking.unblock.button')}
              onPress={() => setAsked('unblock')}
            />
          </Banner>
        )}
      </MessageList>
      {asked && (
        <BlockQuestion
          owner={owner}
          action={asked}
          onClose={() => setAsked(undefined)}
        />
      )}
    </TitledPage>
  );
}

export function InquiryScreen({ route }: RouteProps<'Inquiry'>): ReactNode {
  const { t } = useTranslation();
  const read = useConversation(route.params.inquiryId);
  if (isMissing(read)) {
    return <DeletedInquiry />;
  }
  return (
    <LoadedPage title={t('inquiries.title')} read={read}>
      {conversation => (
        <ConversationPage conversation={conversation} read={read} />
      )}
    </LoadedPage>
  );
}
