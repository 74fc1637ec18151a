import { ActionButton, AppText, Hero, Sheet } from '@components';
import type { Invite } from '@guaya/domain';
import { useUser } from '@hooks/account';
import { useAnnounce } from '@hooks/announcements';
import { useDevice } from '@hooks/runtime';
import { useDateWords } from '@hooks/words';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function CopyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const announce = useAnnounce();

  function copy(): void {
    clipboard.copy(code);
    announce(t('team.invite.copied'));
  }

  return (
    <ActionButton
      look="outline"
      icon={Copy}
      label={t('team.invite.copy')}
      onPress={copy}
    />
  );
}

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { name } = useUser();
  const day = useDateWords().day(invite.expiresAt, 'withWeekday');
  // In two halves it is easier to read aloud.
  const code = invite.code.replace(/^.{4}/, '$&-');
  const message = t('team.invite.message', {
    name,
    code,
    day,
    button: t('accounts.haveInvite'),
  });

  return (
    <Sheet title={t('team.invite.code')} onClose={onClose}>
      <Hero>
        <AppText variant="display" color="onBrand" centered selectable>
          {code}
        </AppText>
        <AppText variant="caption" color="onBrandMuted" centered>
          {t('team.invite.validity', { day })}
        </AppText>
      </Hero>
      <AppText>
        {t('team.invite.how', { button: t('accounts.haveInvite') })}
      </AppText>
      <ActionButton
        icon={Share}
        label={t('team.invite.share')}
        onPress={() => sharing.shareText(message)}
      />
      <CopyButton code={code} />
    </Sheet>
  );
}
