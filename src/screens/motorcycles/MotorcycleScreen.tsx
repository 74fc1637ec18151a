import {
  ActionButton,
  AppText,
  Column,
  Hero,
  IconButton,
  LoadedPage,
  PagedList,
  Panel,
  PlateBadge,
  Row,
  SectionHeading,
  TitledPage,
  UnsentTag,
} from '@components';
import { motorcycleName, type Motorcycle } from '@guaya/domain';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useServiceRecords } from '@hooks/motorcycles/useServiceRecords';
import { mileageLabel } from '@i18n/care';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { WorkshopLinkRow } from '@screens/customers/parts/WorkshopLinkRow';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareSection } from './CareSection';
import { HealthTag } from './HealthTag';
import { HistoryEntry } from './HistoryEntry';
import { InServiceRow } from './InServiceRow';

function MotorcycleHero({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Hero>
      <Row spread wrap>
        <PlateBadge large plate={motorcycle.plate} />
        <HealthTag motorcycle={motorcycle} />
      </Row>
      <Row>
        <Column fill>
          <AppText variant="label" color="onBrandMuted">
            {t('motorcycles.mileage.current')}
          </AppText>
          <AppText variant="headline" color="onBrand">
            {mileageLabel(t, motorcycle.currentKm)}
          </AppText>
        </Column>
        <IconButton
          look="onBrand"
          icon={Gauge}
          label={t('motorcycles.mileage.update')}
          onPress={() =>
            navigation.navigate('Mileage', { motorcycleId: motorcycle.id })
          }
        />
      </Row>
      <UnsentTag id={motorcycle.id} />
    </Hero>
  );
}

export function MotorcycleScreen({
  route,
  navigation,
}: RouteProps<'Motorcycle'>): ReactNode {
  const { t } = useTranslation();
  const { motorcycleId } = route.params;
  const read = useMotorcycle(motorcycleId);
  const history = useServiceRecords(motorcycleId);
  const refetchBoth = (): Promise<unknown> =>
    Promise.all([read.refetch(), history.refetch()]);

  return (
    <LoadedPage title={t('motorcycles.motorcycle')} read={read}>
      {motorcycle => (
        <TitledPage
          title={motorcycleName(motorcycle)}
          subtitle={motorcycle.year?.toString()}
          action={{
            icon: Pencil,
            label: t('motorcycles.edit'),
            onPress: () =>
              navigation.navigate('MotorcycleForm', { motorcycleId }),
          }}
          footer={
            <ActionButton
              label={t('motorcycles.history.add')}
              onPress={() =>
                navigation.navigate('ServiceRecordForm', { motorcycleId })
              }
            />
          }
        >
          <PagedList
            read={{ ...history, refetch: refetchBoth }}
            header={
              <>
                <MotorcycleHero motorcycle={motorcycle} />
                {motorcycle.inService && (
                  <Panel>
                    <InServiceRow inService={motorcycle.inService} />
                  </Panel>
                )}
                <CareSection motorcycle={motorcycle} />
                <SectionHeading title={t('motorcycles.history.title')} />
                <WorkshopLinkRow motorcycleId={motorcycleId} />
              </>
            }
            renderItem={(record, index) => (
              <HistoryEntry
                record={record}
                isLast={index + 1 === history.data?.length}
              />
            )}
            empty={{
              icon: NotebookPen,
              title: t('motorcycles.history.emptyTitle'),
              body: t('motorcycles.history.emptyBody'),
            }}
          />
        </TitledPage>
      )}
    </LoadedPage>
  );
}
