import {
  ActionButton,
  InitialsAvatar,
  ItemRow,
  PagedList,
  Panel,
  Row,
  StatusTag,
  TitledPage,
} from '@components';
import { formatPhone, PERMISSION_NAMES, type Member } from '@guaya/domain';
import { useInvite, useMembers } from '@hooks/team/useTeam';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenInvites } from './OpenInvites';

function AccessTags({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  if (!member.active) {
    return <StatusTag tone="danger" label={t('team.inactive')} />;
  }
  return (
    <Row wrap>
      <StatusTag tone="success" label={t('team.active')} />
      {PERMISSION_NAMES.filter(name => member.permissions[name]).map(name => (
        <StatusTag key={name} label={t(`team.permissions.${name}.label`)} />
      ))}
    </Row>
  );
}

function MechanicPanel({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel
      onPress={() => navigation.navigate('Mechanic', { mechanicId: member.id })}
    >
      <ItemRow
        leading={<InitialsAvatar name={member.name} />}
        title={member.name}
        caption={formatPhone(member.phone)}
      />
      <AccessTags member={member} />
    </Panel>
  );
}

export function TeamScreen({ navigation }: RouteProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  const createInvite = useInvite();

  return (
    <TitledPage
      title={t('team.title')}
      footer={
        <ActionButton
          needsConnection
          icon={UserPlus}
          label={t('team.invite.open')}
          onPress={async () =>
            navigation.navigate('Invite', await createInvite())
          }
        />
      }
    >
      <PagedList
        read={members}
        header={<OpenInvites />}
        renderItem={member => <MechanicPanel member={member} />}
        empty={{
          icon: Users,
          title: t('team.emptyTitle'),
          body: t('team.emptyBody'),
        }}
      />
    </TitledPage>
  );
}
