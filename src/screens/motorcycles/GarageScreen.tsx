import { ActionButton, PagedList, Row, TitledPage, Toolbar } from '@components';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GarageCard } from './GarageCard';

function RoadsideHelp(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Toolbar>
      <Row gap="cards">
        <ActionButton
          fill
          look="danger"
          icon={Siren}
          label={t('safety.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
        <ActionButton
          fill
          look="outline"
          icon={BookOpen}
          label={t('safety.guides')}
          onPress={() => navigation.navigate('Guides')}
        />
      </Row>
    </Toolbar>
  );
}

export function GarageScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garage = useMotorcycles();
  const count = garage.data?.length ?? 0;
  const add = {
    label: t('motorcycles.add'),
    onPress: () => navigation.navigate('MotorcycleForm', {}),
  };
  return (
    <TitledPage
      title={t('tabs.Garage')}
      subtitle={count > 0 ? t('motorcycles.count', { count }) : undefined}
      add={garage.data?.length === 0 ? undefined : add}
    >
      <RoadsideHelp />
      <PagedList
        read={garage}
        renderItem={motorcycle => <GarageCard motorcycle={motorcycle} />}
        empty={{
          icon: Motorbike,
          title: t('motorcycles.emptyTitle'),
          body: t('motorcycles.emptyBody'),
          action: add,
        }}
      />
    </TitledPage>
  );
}
