import { AppText, PagedList, Panel, TitledPage, UnsentTag } from '@components';
import { useSavedReplies } from '@hooks/inquiries/useSavedReplies';
import type { RouteProps } from '@navigation/types';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

export function SavedRepliesScreen({
  navigation,
}: RouteProps<'SavedReplies'>): ReactNode {
  const { t } = useTranslation();
  const replies = useSavedReplies();
  const add = {
    label: t('inquiries.savedReplies.add'),
    onPress: () => navigation.navigate('SavedReply', { replyId: uuid() }),
  };
  return (
    <TitledPage title={t('inquiries.savedReplies.title')} add={add}>
      <PagedList
        read={replies}
        renderItem={({ id, text }) => (
          <Panel
            onPress={() => navigation.navigate('SavedReply', { replyId: id })}
          >
            <AppText numberOfLines={4}>{text}</AppText>
            <UnsentTag id={id} />
          </Panel>
        )}
        empty={{
          icon: MessageSquareText,
          title: t('inquiries.savedReplies.emptyTitle'),
          body: t('inquiries.savedReplies.emptyBody'),
          action: add,
        }}
      />
    </TitledPage>
  );
}
