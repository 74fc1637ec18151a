import { ItemRow, RowGroup } from '@components';
import { useNavigation } from '@react-navigation/native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function AccidentGuideRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ItemRow
        icon={Ambulance}
        tone="danger"
        title={t('safety.accident.title')}
        caption={t('safety.accident.summary')}
        onPress={() => navigation.navigate('AccidentGuide')}
      />
    </RowGroup>
  );
}
