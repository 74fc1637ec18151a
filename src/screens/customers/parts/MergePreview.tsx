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
import {
  formatPhone,
  mergedCustomer,
  phonesOf,
  type Customer,
} from '@guaya/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentLabel } from './useDocumentLabel';

const FIELDS = [
  'name',
  'phone',
  'nationalId',
  'email',
  'address',
  'notes',
] as const;

function Facts({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const documentLabel = useDocumentLabel();
  const shown = {
    ...customer,
    phone: phonesOf(customer).map(formatPhone).join('\n'),
    nationalId: documentLabel(customer),
  };

  return FIELDS.map(field => (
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
        <Facts customer={merged} />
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
      {duplicate.name !== kept.name && (
        <>
          <SectionHeading title={t('customers.merge.dropped')} />
          <Panel>
            <LabelledValue
              label={t('customers.fields.name')}
              value={duplicate.name}
            />
          </Panel>
        </>
      )}
      <ActionButton
        look="outline"
        icon={ArrowUpDown}
        label={t('customers.merge.swap')}
        onPress={onSwap}
      />
    </>
  );
}
