import { FormPage, Panel } from '@components';
import { formatPhone, profileEditSchema } from '@guaya/domain';
import { useUser } from '@hooks/account';
import { useEditProfile } from '@hooks/profile';
import type { RouteProps } from '@navigation/types';
import { PersonFields } from '@screens/accounts/PersonFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function OwnProfileScreen({
  navigation,
}: RouteProps<'OwnProfile'>): ReactNode {
  const { t } = useTranslation();
  const { name, email, phone, version } = useUser();
  const editProfile = useEditProfile();
  return (
    <FormPage
      title={t('profile.title')}
      schema={profileEditSchema}
      initialValues={{ name, email, phone: formatPhone(phone), version }}
      onSubmit={async (edit, draft) => {
        await editProfile(edit, draft);
        navigation.goBack();
      }}
    >
      <Panel>
        <PersonFields />
      </Panel>
    </FormPage>
  );
}
