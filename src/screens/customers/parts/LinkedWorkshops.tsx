import {
  AppText,
  Confirmation,
  IconButton,
  ItemRow,
  Loaded,
  RowGroup,
  SectionHeading,
} from '@components';
import type { LinkedWorkshop } from '@guaya/domain';
import {
  useLinkedWorkshops,
  useUnlinkWorkshop,
} from '@hooks/customers/useLinks';
import Unlink from 'lucide-react-native/icons/unlink';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The workshops whose deliveries reach an owner's motorcycle. */
export function LinkedWorkshops({
  motorcycleId,
}: {
  motorcycleId: string;
}): ReactNode {
  const { t } = useTranslation();
  const read = useLinkedWorkshops(motorcycleId);
  const unlink = useUnlinkWorkshop(motorcycleId);
  const [leaving, setLeaving] = useState<LinkedWorkshop | null>(null);

  const rowOf = (workshop: LinkedWorkshop): ReactNode => (
    <ItemRow
      key={workshop.id}
      icon={Wrench}
      tone="success"
      title={workshop.name}
      caption={workshop.city}
      trailing={
        <IconButton
          icon={Unlink}
          label={t('customers.unlink.named', { name: workshop.name })}
          onPress={() => setLeaving(workshop)}
        />
      }
    />
  );

  return (
    <>
      <SectionHeading title={t('customers.code.workshops')} />
      <Loaded read={read}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(rowOf)}</RowGroup>
          ) : (
            <AppText color="secondaryText">
              {t('customers.code.noWorkshops')}
            </AppText>
          )
        }
      </Loaded>
      {leaving && (
        <Confirmation
          icon={Unlink}
          title={t('customers.unlink.question', { name: leaving.name })}
          consequence={t('customers.unlink.forOwner')}
          confirm={{
            label: t('customers.unlink.confirm'),
            look: 'danger',
            needsConnection: true,
            onPress: () => unlink(leaving.id).then(() => setLeaving(null)),
          }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </>
  );
}
