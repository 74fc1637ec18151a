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
import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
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

interface PartingProps extends MemberProps {
  kind: 'deactivate' | 'remove';
  icon: LucideIcon;
  onConfirm(): Promise<void>;
}

/** A way to end a mechanic's access, which asks first. */
function Parting({ member, kind, icon, onConfirm }: PartingProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const label = t(`team.${kind}`);

  return (
    <>
      <ActionButton
        needsConnection
        look="dangerOutline"
        icon={icon}
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={icon}
          title={t(`team.${kind}Title`, { name: member.name })}
          consequence={t(`team.${kind}Body`)}
          confirm={{ label, look: 'danger', onPress: onConfirm }}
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

export function MechanicScreen({
  route,
  navigation,
}: RouteProps<'Mechanic'>): ReactNode {
  const { t } = useTranslation();
  const read = useMember(route.params.mechanicId);
  const { setActive, remove } = useMemberChanges(route.params.mechanicId);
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
                  <Parting
                    member={member}
                    kind="deactivate"
                    icon={UserX}
                    onConfirm={() => setActive(false)}
                  />
                </>
              ) : (
                <Reactivation member={member} />
              )}
              <Parting
                member={member}
                kind="remove"
                icon={Trash}
                onConfirm={() => remove().then(navigation.goBack)}
              />
            </>
          )}
        </Loaded>
      </ScrollBody>
    </TitledPage>
  );
}
