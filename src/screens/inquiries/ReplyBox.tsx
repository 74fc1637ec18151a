import { Banner, Composer } from '@components';
import { MAX_INQUIRY_TEXT, type Conversation } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useSavedReplies } from '@hooks/inquiries/useSavedReplies';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

export function ReplyBox({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messageFor = useErrorMessage();
  const { mine, theirs } = useViewerSide();
  const sendMessage = useCommand('sendMessage');
  const refused = useRefusedPayload('sendMessage');
  const savedReplies = useSavedReplies().data ?? [];

  if (mine === 'owner' && conversation.blocked) {
    return <Banner message={messageFor({ code: 'blockedByWorkshop' })} />;
  }
  const editReplies = {
    icon: MessageSquareText,
    label: t('inquiries.savedReplies.title'),
    onPress: () => navigation.navigate('SavedReplies'),
  };
  return (
    <Composer
      placeholder={t('inquiries.write')}
      maxLength={MAX_INQUIRY_TEXT}
      initialText={refused?.text}
      quickReplies={[
        ...savedReplies.map(({ text }) => text),
        ...t(`inquiries.quickReplies.${mine}`, { returnObjects: true }),
      ]}
      quickRepliesAction={mine === 'workshop' ? editReplies : undefined}
      onSend={text =>
        sendMessage(
          { id: uuid(), inquiryId: conversation.id, text },
          conversation[theirs].name,
        )
      }
    />
  );
}
