import {
  AppText,
  Column,
  Hero,
  InitialsAvatar,
  ItemRow,
  Row,
  RowGroup,
  ScrollBody,
  SectionHeading,
  StatusTag,
  TitledPage,
  UnsentTag,
} from '@components';
import { isAdmitted } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { OWN_PROFILE } from '@outbox/commands/settings';
import { useNavigation } from '@react-navigation/native';
import { RoadRows } from '@screens/safety/RoadRows';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { PreferencesPanel } from './PreferencesPanel';
import { SignOutButtons } from './SignOutButtons';
import { WorkshopRows } from './WorkshopRows';

function UserHero(): ReactNode {
  const { t } = useTranslation();
  const { name, email, role } = useUser();
  return (
    <Hero>
      <Row gap="cards">
        <InitialsAvatar onBrand name={name} />
        <Column fill gap="tiny">
          <AppText variant="heading" color="onBrand">
            {name}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {email}
          </AppText>
          <StatusTag tone="attention" label={t(`profile.roles.${role}`)} />
          <UnsentTag id={OWN_PROFILE} />
        </Column>
      </Row>
    </Hero>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ItemRow
        icon={UserRound}
        title={t('profile.title')}
        onPress={() => navigation.navigate('OwnProfile')}
      />
      <ItemRow
        icon={KeyRound}
        title={t('profile.password.title')}
        onPress={() => navigation.navigate('NewPassword')}
      />
      <ItemRow
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </RowGroup>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <TitledPage title={t('tabs.More')}>
      <ScrollBody>
        <UserHero />
        {isAdmitted(user, 'canManageAppointments') && (
          <>
            <SectionHeading title={t('profile.sections.workshop')} />
            <WorkshopRows />
          </>
        )}
        <SectionHeading title={t('profile.sections.road')} />
        <RoadRows />
        <SectionHeading title={t('profile.sections.settings')} />
        <AccountRows />
        <PreferencesPanel />
        <SignOutButtons />
        <AppText variant="caption" centered>
          {t('profile.version', { version })}
        </AppText>
      </ScrollBody>
    </TitledPage>
  );
}
