import { FormPage, FormText, Panel } from '@components';
import { inviteAcceptanceSchema } from '@guaya/domain';
import { useJoinWorkshop } from '@hooks/team/useTeam';
import type { RouteProps } from '@navigation/types';
import {
  BLANK_ACCOUNT,
  NewAccountFields,
} from '@screens/accounts/NewAccountFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function JoinWorkshopScreen({
  route,
}: RouteProps<'JoinWorkshop'>): ReactNode {
  const { t } = useTranslation();
  const join = useJoinWorkshop();
  return (
    <FormPage
      title={t('team.join.title')}
      subtitle={t('team.join.subtitle')}
      schema={inviteAcceptanceSchema}
      initialValues={{
        ...BLANK_ACCOUNT,
        email: route.params?.email ?? '',
        code: '',
      }}
      submit={{ label: t('team.join.submit'), needsConnection: true }}
      onSubmit={join}
    >
      <Panel>
        <FormText
          name="code"
          kind="code"
          label={t('team.invite.code')}
          hint={t('team.join.codeHint')}
          next="name"
        />
      </Panel>
      <NewAccountFields />
    </FormPage>
  );
}
