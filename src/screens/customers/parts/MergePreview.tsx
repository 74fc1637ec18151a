import {
  ActionButton,
  AppText,
  Banner,
  Column,
  LabelledValue,
  Panel,
  PlateBadge,
  Row,
  SectionHeading,
} from '@components';
import { formatPhone, mergedCustomer, type Customer } from '@guaya/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentLabel } from './useDocumentLabel';

const FIELDS = ['name', 'phone', 'nationalId', 'email', 'address'] as const;

interface FactsProps {
  customer: Customer;
  fields: readonly (typeof FIELDS)[number][];
}

function Facts({ customer, fields }: FactsProps): ReactNode {
  const { t } = useTranslation();
  const documentLabel = useDocumentLabel();
  const shown = {
    ...customer,
    phone: formatPhone(customer.phone),
    nationalId: documentLabel(customer),
  };
  return fields.map(field => (
    <LabelledValue
      key={field}
      label={t(`customers.fields.${field}`)}
      value={shown[field]}
    />
  ));
}

interface MergePreviewProps {
  kept: Customer;
  duplicate: Customer;
  onSwap(): void;
}

export function MergePreview({
  kept,
  duplicate,
  onSwap,
}: MergePreviewProps): ReactNode {
  const { t } = useTranslation();
  const merged = mergedCustomer(kept, duplicate);
  const dropped = FIELDS.filter(
    field => duplicate[field] && duplicate[field] !== merged[field],
  );
  return (
    <>
      <Banner
        tone="attention"
        message={t('customers.merge.consequence', {
          kept: kept.name,
          duplicate: duplicate.name,
        })}
      />
      <SectionHeading title={t('customers.merge.kept')} />
      <Panel>
        <Facts customer={merged} fields={FIELDS} />
        <LabelledValue
          label={t('customers.fields.notes')}
          value={merged.notes}
        />
        {merged.motorcycles.length > 0 && (
          <Column gap="tiny">
            <AppText variant="label">{t('customers.motorcycles')}</AppText>
            <Row wrap>
              {merged.motorcycles.map(({ id, plate }) => (
                <PlateBadge key={id} plate={plate} />
              ))}
            </Row>
          </Column>
        )}
      </Panel>
      {dropped.length > 0 && (
        <>
          <SectionHeading title={t('customers.merge.dropped')} />
          <Panel>
            <Facts customer={duplicate} fields={dropped} />
            <ActionButton
              look="outline"
              icon={ArrowUpDown}
              label={t('customers.merge.swap')}
              onPress={onSwap}
            />
          </Panel>
        </>
      )}
    </>
  );
}
