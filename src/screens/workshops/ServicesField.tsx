import {
  ActionButton,
  ChoiceChips,
  Labelled,
  Sheet,
  TextBox,
  toggled,
  useFormField,
} from '@components';
import { COMMON_SERVICES, workshopServiceSchema } from '@guaya/domain';
import { useServiceLabel } from '@hooks/workshops/useWorkshopLabels';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { priceRows, type PriceRow } from './PricesField';

interface OtherServiceSheetProps {
  onAdd(service: string): void;
  onClose(): void;
}

function OtherServiceSheet({
  onAdd,
  onClose,
}: OtherServiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const service = typed.trim();
  return (
    <Sheet title={t('workshops.addService')} onClose={onClose}>
      <TextBox
        autoFocus
        label={t('workshops.otherService')}
        maxLength={workshopServiceSchema.maxLength ?? undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <ActionButton
        label={t('common.done')}
        disabled={!service}
        onPress={() => {
          onAdd(service);
          onClose();
        }}
      />
    </Sheet>
  );
}

interface ServiceChipsProps {
  offered: string[];
  onChange(offered: string[]): void;
}

function ServiceChips({ offered, onChange }: ServiceChipsProps): ReactNode {
  const serviceLabel = useServiceLabel();
  const services = [...new Set([...COMMON_SERVICES, ...offered])];
  return (
    <ChoiceChips
      wrap
      choices={services.map(value => ({ value, label: serviceLabel(value) }))}
      selected={offered}
      onPress={service => onChange(toggled(offered, service))}
    />
  );
}

// Formik wakes every field on each keystroke.
const SteadyServiceChips = memo(ServiceChips);

/** Sets the services, and keeps the rows of prices in step with them. */
function useSetOffered(): (offered: string[]) => void {
  const { setValues } = useFormikContext<{
    services: string[];
    prices: PriceRow[];
  }>();
  return useCallback(
    offered => {
      const services = [...new Set(offered)];
      setValues(values => ({
        ...values,
        services,
        prices: priceRows(services, values.prices),
      }));
    },
    [setValues],
  );
}

export function ServicesField(): ReactNode {
  const { t } = useTranslation();
  const { value, error } = useFormField<string[]>('services');
  const setOffered = useSetOffered();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Labelled label={t('workshops.offered')} error={error}>
        <SteadyServiceChips offered={value} onChange={setOffered} />
      </Labelled>
      <ActionButton
        look="outline"
        icon={Plus}
        label={t('workshops.addService')}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <OtherServiceSheet
          onAdd={service => setOffered([...value, service])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
