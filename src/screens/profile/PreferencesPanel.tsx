import { ChoiceChips, Labelled, Panel, SwitchRow } from '@components';
import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { useNotificationsAllowed } from '@hooks/device/useNotificationsAllowed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationsBlockedBanner } from './NotificationsBlockedBanner';

const LANGUAGE_CHOICES = ['phone', 'es', 'en'] as const;

function LanguageChoice(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useStoreState(state => state.preferences.language);
  return (
    <Labelled label={t('profile.language')}>
      <ChoiceChips
        wrap
        choices={LANGUAGE_CHOICES.map(value => ({
          value,
          label: t(`profile.languages.${value}`),
        }))}
        selected={language ?? 'phone'}
        onPress={choice =>
          runtime.changePreferences({
            language: choice === 'phone' ? null : choice,
          })
        }
      />
    </Labelled>
  );
}

function NotificationSwitch(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isAllowed, ask } = useNotificationsAllowed();
  const isOn = useStoreState(state => state.preferences.notifications);

  async function change(notifications: boolean): Promise<void> {
    await runtime.changePreferences({ notifications });
    if (notifications) {
      await ask();
    }
  }

  return (
    <>
      <SwitchRow
        label={t('profile.notifications')}
        caption={t('profile.notificationsCaption')}
        value={isOn && isAllowed}
        onChange={change}
      />
      <NotificationsBlockedBanner />
    </>
  );
}

export function PreferencesPanel(): ReactNode {
  return (
    <Panel>
      <NotificationSwitch />
      <LanguageChoice />
    </Panel>
  );
}
