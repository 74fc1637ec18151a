import {
  AppText,
  Hero,
  ItemRow,
  LoadedPage,
  PlateBadge,
  RowGroup,
  ScrollBody,
  SectionHeading,
  StaleNotice,
  StatusTag,
  TitledPage,
  UnsentTag,
} from '@components';
import {
  formatNumber,
  motorcycleName,
  type CustomerMotorcycle,
} from '@guaya/domain';
import { useCustomerMotorcycle } from '@hooks/customers/useCustomerMotorcycle';
import { useHasNfc } from '@hooks/search/useTags';
import type { RouteProps } from '@navigation/types';
import { MotorcycleOrders } from '@screens/orders/MotorcycleOrders';
import Nfc from 'lucide-react-native/icons/nfc';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextJobButtons } from './parts/NextJobButtons';
import { OwnerLinkRow } from './parts/OwnerLinkRow';
import { TransferAndRemoveRows } from './parts/TransferAndRemoveRows';

const UNKNOWN = '—';

function MotorcycleHero({
  motorcycle: { id, plate, brand, model, year, color, currentKm, linked },
}: {
  motorcycle: CustomerMotorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const figures = [
    { label: t('customers.fields.year'), value: String(year ?? UNKNOWN) },
    {
      label: t('customers.fields.km'),
      value: currentKm === null ? UNKNOWN : formatNumber(currentKm),
    },
  ];
  return (
    <Hero figures={figures}>
      <PlateBadge large plate={plate} />
      <AppText variant="heading" color="onBrand">
        {motorcycleName({ brand, model }) || t('customers.missing.unnamed')}
      </AppText>
      {color ? <AppText color="onBrandMuted">{color}</AppText> : null}
      {linked && <StatusTag tone="success" label={t('customers.link.isOn')} />}
      <UnsentTag id={id} />
    </Hero>
  );
}

export function CustomerMotorcycleScreen({
  route: { params: motorcycleRef },
  navigation,
}: RouteProps<'CustomerMotorcycle'>): ReactNode {
  const { t } = useTranslation();
  const read = useCustomerMotorcycle(motorcycleRef);
  const hasNfc = useHasNfc();
  const title = t('customers.motorcycle');

  return (
    <LoadedPage title={title} read={read}>
      {held => (
        <TitledPage
          title={title}
          subtitle={held.customer.name}
          action={{
            icon: Pencil,
            label: t('customers.fleet.edit'),
            onPress: () =>
              navigation.navigate('EditCustomerMotorcycle', motorcycleRef),
          }}
          footer={<NextJobButtons {...motorcycleRef} />}
        >
          <ScrollBody onRefresh={read.refetch}>
            <StaleNotice read={read} />
            <MotorcycleHero motorcycle={held.motorcycle} />
            <MotorcycleOrders {...motorcycleRef} />
            <SectionHeading title={t('customers.fleet.manage')} />
            <RowGroup>
              <OwnerLinkRow {...held} />
              {hasNfc && (
                <ItemRow
                  icon={Nfc}
                  title={t('customers.fleet.tag')}
                  caption={t(
                    held.motorcycle.nfcTagId
                      ? 'customers.fleet.hasTag'
                      : 'customers.fleet.hasNoTag',
                  )}
                  onPress={() =>
                    navigation.navigate('MotorcycleTag', motorcycleRef)
                  }
                />
              )}
            </RowGroup>
            <TransferAndRemoveRows {...held} />
          </ScrollBody>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
