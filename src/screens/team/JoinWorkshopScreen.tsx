import { FormPage, FormText, Panel } from '@components';
import { inviteAcceptanceSchema } from '@guaya/domain';
import { useJoinWorkshop } from '@hooks/team/useTeam';
import {
  BLANK_ACCOUNT,
  NewAccountFields,
} from '@screens/accounts/NewAccountFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function JoinWorkshopScreen(): ReactNode {
  const { t } = useTranslation();
  const join = useJoinWorkshop();
  return (
    <FormPage
      title={t('team.join.title')}
      subtitle={t('team.join.subtitle')}
      schema={inviteAcceptanceSchema}
      initialValues={{ ...BLANK_ACCOUNT, code: '' }}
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
