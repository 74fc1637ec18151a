import { ItemRow, RowGroup } from '@components';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The emergency screen and the guides, below any other rows given. */
export function RoadRows({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {children}
      <ItemRow
        icon={Siren}
        tone="danger"
        title={t('safety.emergency')}
        caption={t('safety.emergencyCaption')}
        onPress={() => navigation.navigate('Emergency')}
      />
      <ItemRow
        icon={BookOpen}
        tone="attention"
        title={t('safety.guidesTitle')}
        caption={t('safety.worksOffline')}
        onPress={() => navigation.navigate('Guides')}
      />
    </RowGroup>
  );
}
