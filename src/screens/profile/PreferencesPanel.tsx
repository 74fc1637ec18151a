import {
  ActionButton,
  Banner,
  ChoiceChips,
  Labelled,
  Panel,
  SwitchRow,
} from '@components';
import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { notifier, links } = runtime.device;
  const isOn = useStoreState(state => state.preferences.notifications);
  const [isRefused, setRefused] = useState(false);

  async function change(notifications: boolean): Promise<void> {
    setRefused(
      notifications && (await notifier.requestPermission()) !== 'granted',
    );
    await runtime.changePreferences({ notifications });
  }

  return (
    <>
      <SwitchRow
        label={t('profile.notifications')}
        caption={t('profile.notificationsCaption')}
        value={isOn}
        onChange={change}
      />
      {isRefused && (
        <Banner tone="attention" message={t('profile.notificationsRefused')}>
          <ActionButton
            look="outline"
            label={t('common.openSettings')}
            onPress={links.openAppSettings}
          />
        </Banner>
      )}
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
