import { ActionButton, Banner, ItemRow, Panel } from '@components';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useStoreState } from '@hooks/common/useRuntime';
import type { RouteProps } from '@navigation/types';
import { RoadRows } from '@screens/safety/RoadRows';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandPage } from './BrandPage';
import { DeactivatedRows } from './DeactivatedRows';

export function WelcomeScreen({
  navigation,
}: RouteProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const endedBecause = useStoreState(state => state.account.endedBecause);
  return (
    <BrandPage subtitle={t('accounts.tagline')}>
      <Panel>
        {endedBecause && (
          <Banner
            tone="attention"
            message={messageFor({ code: endedBecause })}
          />
        )}
        <ActionButton
          label={t('accounts.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <ActionButton
          look="outline"
          label={t('accounts.createAccount')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </Panel>
      {endedBecause === 'deactivated' && <DeactivatedRows />}
      <RoadRows>
        <ItemRow
          icon={KeyRound}
          title={t('accounts.haveInvite')}
          caption={t('accounts.haveInviteCaption')}
          onPress={() => navigation.navigate('JoinWorkshop')}
        />
      </RoadRows>
    </BrandPage>
  );
}
