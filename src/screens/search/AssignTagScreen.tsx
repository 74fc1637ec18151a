import {
  ActionButton,
  AppText,
  EmptyState,
  FleetFinder,
  LoadedPage,
  Panel,
  ScrollBody,
  TitledPage,
} from '@components';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useContinueWith } from '@hooks/search/useContinueWith';
import { useTagActions } from '@hooks/search/useTags';
import type { RouteProps } from '@navigation/types';
import { MotorcycleRow } from '@screens/customers/parts/rows';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Gives a tag that was scanned and not known to one of a customer's motorcycles. */
export function AssignTagScreen({
  route,
  navigation,
}: RouteProps<'AssignTag'>): ReactNode {
  const { t } = useTranslation();
  const { customerId, motorcycleId: pickedId, nfcTagId, next } = route.params;
  const read = useCustomer(customerId);
  const { link } = useTagActions();
  const continueWith = useContinueWith(next);

  async function assignTo(motorcycleId: string): Promise<void> {
    await link({ customerId, motorcycleId }, { nfcTagId, takesOver: false });
    continueWith({ customerId, motorcycleId });
  }

  return (
    <LoadedPage title={t('search.tag.link')} read={read}>
      {customer => (
        <TitledPage title={t('search.tag.link')} subtitle={customer.name}>
          <ScrollBody>
            <FleetFinder
              motorcycles={customer.motorcycles.filter(
                ({ id }) => !pickedId || id === pickedId,
              )}
            >
              {(shown, showAllButton) => (
                <>
                  {shown.map(motorcycle => (
                    <Panel key={motorcycle.id}>
                      <MotorcycleRow motorcycle={motorcycle} />
                      {motorcycle.nfcTagId ? (
                        <AppText color="actionText">
                          {t('search.tag.willReplace')}
                        </AppText>
                      ) : null}
                      <ActionButton
                        needsConnection
                        label={t('search.tag.linkTo', {
                          plate: motorcycle.plate,
                        })}
                        onPress={() => assignTo(motorcycle.id)}
                      />
                    </Panel>
                  ))}
                  {showAllButton}
                </>
              )}
            </FleetFinder>
            {customer.motorcycles.length === 0 && (
              <EmptyState
                icon={Motorbike}
                title={t('search.tag.noMotorcycles', { name: customer.name })}
                body={t('search.tag.noMotorcyclesBody')}
                action={{
                  label: t('customers.fleet.add'),
                  onPress: () =>
                    navigation.push('AddCustomerMotorcycle', { customerId }),
                }}
              />
            )}
          </ScrollBody>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
