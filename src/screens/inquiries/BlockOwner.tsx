import { ActionButton, Confirmation } from '@components';
import { useIsBlocked, useSetBlocked } from '@hooks/inquiries/useBlocking';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface BlockQuestionProps {
  owner: { id: string; name: string };
  action: 'block' | 'unblock';
  onClose(): void;
}

export function BlockQuestion({
  owner,
  action,
  onClose,
}: BlockQuestionProps): ReactNode {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked();
  const blocks = action === 'block';
  return (
    <Confirmation
      icon={blocks ? Ban : UserCheck}
      title={t(`inquiries.blocking.${action}.question`, { name: owner.name })}
      consequence={t(`inquiries.blocking.${action}.consequence`)}
      confirm={{
        label: t(`inquiries.blocking.${action}.confirm`),
        look: blocks ? 'danger' : 'main',
        needsConnection: true,
        onPress: () => setBlocked(owner, blocks).then(onClose),
      }}
      onCancel={onClose}
    />
  );
}

/** Blocks an owner who has the app, or unblocks them. */
export function BlockOwnerButton({
  owner,
}: Pick<BlockQuestionProps, 'owner'>): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<BlockQuestionProps['action']>();
  const isBlocked = useIsBlocked(owner.id);
  const action = isBlocked ? 'unblock' : 'block';
  return (
    <>
      <ActionButton
        look={isBlocked ? 'outline' : 'dangerOutline'}
        icon={isBlocked ? UserCheck : Ban}
        label={t(`inquiries.blocking.${action}.button`)}
        onPress={() => setAsked(action)}
      />
      {asked && (
        <BlockQuestion
          owner={owner}
          action={asked}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
