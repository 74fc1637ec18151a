import { EditFormPage, Panel } from '@components';
import { formatPhone, profileFieldsSchema } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useCommand } from '@hooks/outbox/useCommand';
import { OWN_PROFILE } from '@outbox/commands/settings';
import { PersonFields } from '@screens/accounts/PersonFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function OwnProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const editProfile = useCommand('editProfile');
  const close = useCloseForm();
  return (
    <EditFormPage
      title={t('profile.title')}
      schema={profileFieldsSchema}
      record={user}
      valuesOf={({ name, email, phone }) => ({
        name,
        email,
        phone: formatPhone(phone),
      })}
      onSubmit={(change, { name }) =>
        editProfile({ ...change, target: OWN_PROFILE }, name).then(close)
      }
    >
      <Panel>
        <PersonFields />
      </Panel>
    </EditFormPage>
  );
}
