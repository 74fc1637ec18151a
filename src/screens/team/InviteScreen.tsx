import {
  ActionButton,
  AppText,
  Hero,
  ScrollBody,
  TitledPage,
} from '@components';
import { useUser } from '@hooks/account/useUser';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import type { RouteProps } from '@navigation/types';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function CopyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showToast = useToast();

  function copy(): void {
    clipboard.copy(code);
    showToast(t('team.invite.copied'));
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

/** A screen, because on iOS the share sheet can dismiss a modal that opened it. */
export function InviteScreen({ route }: RouteProps<'Invite'>): ReactNode {
  const invite = route.params;
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { name } = useUser();
  const day = useDateFormat().day(invite.expiresAt, 'withWeekday');
  // In two halves it is easier to read aloud.
  const code = invite.code.replace(/^.{4}/, '$&-');
  const message = t('team.invite.message', {
    name,
    code,
    day,
    button: t('accounts.haveInvite'),
  });

  return (
    <TitledPage
      title={t('team.invite.code')}
      footer={
        <ActionButton
          icon={Share}
          label={t('team.invite.share')}
          onPress={() => sharing.shareText(message)}
        />
      }
    >
      <ScrollBody>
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
        <CopyButton code={code} />
      </ScrollBody>
    </TitledPage>
  );
}
