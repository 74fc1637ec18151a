import {
  Confirmation,
  IconButton,
  ItemRow,
  RowGroup,
  SectionHeading,
} from '@components';
import type { OpenInvite } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useToast } from '@hooks/common/useToast';
import { useOpenInvites, useRevokeInvite } from '@hooks/team/useTeam';
import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function InviteRow({ invite }: { invite: OpenInvite }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const revoke = useRevokeInvite();
  const showToast = useToast();
  const [isAsking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    await revoke(invite.id);
    setAsking(false);
    showToast(t('team.invite.revoked'));
  }

  return (
    <>
      <ItemRow
        icon={KeyRound}
        title={dates.dayAndTime(invite.createdAt, 'short')}
        caption={t('team.invite.expires', {
          day: dates.day(invite.expiresAt, 'short'),
        })}
        trailing={
          <IconButton
            icon={X}
            label={t('team.invite.revoke')}
            onPress={() => setAsking(true)}
          />
        }
      />
      {isAsking && (
        <Confirmation
          icon={KeyRound}
          title={t('team.invite.revokeTitle')}
          consequence={t('team.invite.revokeBody')}
          confirm={{
            label: t('team.invite.revoke'),
            look: 'danger',
            needsConnection: true,
            onPress: confirm,
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OpenInvites(): ReactNode {
  const { t } = useTranslation();
  const invites = useOpenInvites();
  return (
    invites.length > 0 && (
      <>
        <SectionHeading title={t('team.invite.unused')} />
        <RowGroup>
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </RowGroup>
        <SectionHeading title={t('team.mechanics')} />
      </>
    )
  );
}
