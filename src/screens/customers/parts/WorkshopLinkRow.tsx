import { ItemRow, RowGroup } from '@components';
import { useLinkedWorkshops } from '@hooks/customers/useLinks';
import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** On an owner's motorcycle: offers the link, or names the workshops that have it. */
export function WorkshopLinkRow({
  motorcycleId,
}: {
  motorcycleId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workshops = useLinkedWorkshops(motorcycleId).data?.items;

  return (
    <RowGroup>
      {workshops?.length === 0 ? (
        <ItemRow
          icon={Link2}
          title={t('customers.code.title')}
          caption={t('motorcycles.history.linkCaption')}
          onPress={() => navigation.navigate('ShowLinkCode', { motorcycleId })}
        />
      ) : (
        <ItemRow
          icon={Link2}
          title={t('customers.code.workshops')}
          caption={workshops?.map(({ name }) => name).join(', ')}
          onPress={() =>
            navigation.navigate('LinkedWorkshops', { motorcycleId })
          }
        />
      )}
    </RowGroup>
  );
}
