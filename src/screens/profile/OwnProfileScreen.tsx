import { FormPage, Panel } from '@components';
import { formatPhone, profileEditSchema } from '@guaya/domain';
import { useUser } from '@hooks/account';
import { useCloseForm } from '@hooks/closeForm';
import { useEditProfile } from '@hooks/profile';
import { PersonFields } from '@screens/accounts/PersonFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function OwnProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, email, phone, version } = useUser();
  const editProfile = useEditProfile();
  const close = useCloseForm();
  return (
    <FormPage
      title={t('profile.title')}
      schema={profileEditSchema}
      initialValues={{ name, email, phone: formatPhone(phone), version }}
      onSubmit={(edit, draft) => editProfile(edit, draft).then(close)}
    >
      <Panel>
        <PersonFields />
      </Panel>
    </FormPage>
  );
}
