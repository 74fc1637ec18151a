import {
  ActionButton,
  AppText,
  Banner,
  Column,
  Confirmation,
  ContactButtons,
  Hero,
  InitialsAvatar,
  Loaded,
  Row,
  RowGroup,
  ScrollBody,
  SectionHeading,
  SwitchRow,
  TitledPage,
} from '@components';
import { formatPhone, PERMISSION_NAMES, type Member } from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useMember, useMemberChanges } from '@hooks/team/useTeam';
import type { RouteProps } from '@navigation/types';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MemberProps {
  member: Member;
}

function Identity({ member }: MemberProps): ReactNode {
  return (
    <Hero>
      <Row gap="cards">
        <InitialsAvatar onBrand name={member.name} />
        <Column fill>
          <AppText variant="heading" color="onBrand">
            {member.name}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {formatPhone(member.phone)}
          </AppText>
          <AppText variant="caption" color="onBrandMuted" selectable>
            {member.email}
          </AppText>
        </Column>
      </Row>
    </Hero>
  );
}

function PermissionSwitches({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { setPermissions } = useMemberChanges(member.id);
  return (
    <>
      <SectionHeading title={t('team.permissionsTitle')} />
      <AppText color="secondaryText">
        {t(isOnline ? 'team.always' : 'common.needsConnection')}
      </AppText>
      <RowGroup>
        {PERMISSION_NAMES.map(name => (
          <SwitchRow
            key={name}
            label={t(`team.permissions.${name}.label`)}
            caption={t(`team.permissions.${name}.caption`)}
            value={member.permissions[name]}
            disabled={!isOnline}
            onChange={isGranted => setPermissions({ [name]: isGranted })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Deactivation({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const { setActive } = useMemberChanges(member.id);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        needsConnection
        look="dangerOutline"
        icon={UserX}
        label={t('team.deactivate')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={UserX}
          title={t('team.deactivateTitle', { name: member.name })}
          consequence={t('team.deactivateBody')}
          confirm={{
            label: t('team.deactivate'),
            look: 'danger',
            onPress: () => setActive(false),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Reactivation({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const { setActive } = useMemberChanges(member.id);
  return (
    <Banner tone="danger" message={t('team.inactiveBody')}>
      <ActionButton
        needsConnection
        look="brand"
        label={t('team.reactivate')}
        onPress={() => setActive(true)}
      />
    </Banner>
  );
}

export function MechanicScreen({ route }: RouteProps<'Mechanic'>): ReactNode {
  const { t } = useTranslation();
  const read = useMember(route.params.mechanicId);
  return (
    <TitledPage title={t('team.mechanic')}>
      <ScrollBody onRefresh={read.refetch}>
        <Loaded read={read}>
          {member => (
            <>
              <Identity member={member} />
              <ContactButtons phone={member.phone} />
              {member.active ? (
                <>
                  <PermissionSwitches member={member} />
                  <Deactivation member={member} />
                </>
              ) : (
                <Reactivation member={member} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </TitledPage>
  );
}
