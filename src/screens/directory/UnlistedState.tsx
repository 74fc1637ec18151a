import { EmptyState } from '@components';
import { useOpenDirectory } from '@hooks/directory/useDirectory';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** For a workshop that has left the directory since the owner's phone last saw it. */
export function UnlistedState(): ReactNode {
  const { t } = useTranslation();
  const openDirectory = useOpenDirectory();
  return (
    <EmptyState
      icon={Wrench}
      title={t('directory.unlisted.title')}
      body={t('directory.unlisted.body')}
      action={{
        label: t('appointments.steps.findWorkshop'),
        onPress: openDirectory,
      }}
    />
  );
}
