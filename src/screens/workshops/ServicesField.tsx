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
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

export function ServicesField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string[]>('services');
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Labelled label={t('workshops.offered')} error={error}>
        <SteadyServiceChips offered={value} onChange={setValue} />
      </Labelled>
      <ActionButton
        look="outline"
        icon={Plus}
        label={t('workshops.addService')}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <OtherServiceSheet
          onAdd={service => setValue([...value, service])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
