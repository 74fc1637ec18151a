import { EditFormPage, ItemRow, Panel } from '@components';
import { formatPhone, profileFieldsSchema } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import { OWN_PROFILE } from '@outbox/commands/settings';
import { PersonFields } from '@screens/accounts/PersonFields';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const formSchema = profileFieldsSchema.omit({ email: true });

export function OwnProfileScreen({
  navigation,
}: RouteProps<'OwnProfile'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const editProfile = useCommand('editProfile');
  const close = useCloseForm();
  return (
    <EditFormPage
      title={t('profile.title')}
      schema={formSchema}
      record={user}
      valuesOf={({ name, phone }) => ({ name, phone: formatPhone(phone) })}
      onSubmit={(change, { name }) =>
        editProfile({ ...change, target: OWN_PROFILE }, name).then(close)
      }
    >
      <Panel>
        <PersonFields />
      </Panel>
      <Panel>
        <ItemRow
          icon={Mail}
          title={t('profile.email.title')}
          caption={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </Panel>
    </EditFormPage>
  );
}
