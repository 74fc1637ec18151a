import { FormText, Panel } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SupplierInputs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FormText
        name="name"
        kind="name"
        label={t('inventory.fields.name')}
        next="contact"
      />
      <FormText
        name="contact"
        kind="name"
        label={t('inventory.suppliers.contact')}
        optional
        next="phone"
      />
      <FormText
        name="phone"
        kind="phone"
        label={t('inventory.suppliers.phone')}
        optional
      />
    </Panel>
  );
}
