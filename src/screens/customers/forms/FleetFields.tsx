import {
  ActionButton,
  IconButton,
  Panel,
  Row,
  SectionHeading,
  ShiftGuard,
} from '@components';
import { MAX_FLEET_SIZE } from '@guaya/domain';
import { FieldArray } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleDetails, MotorcycleInputs } from './MotorcycleInputs';
import { newMotorcycleValues, type NewMotorcycleValues } from './values';

interface MotorcycleSectionProps {
  customerId: string;
  index: number;
  isOnlyOne: boolean;
  onRemove(index: number): void;
}

function MotorcycleSection({
  customerId,
  index,
  isOnlyOne,
  onRemove,
}: MotorcycleSectionProps): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  const prefix = `motorcycles.${index}.`;
  return (
    <>
      {isOnlyOne ? (
        <SectionHeading
          title={t('common.optional', { label: t('customers.motorcycle') })}
        />
      ) : (
        <Row spread>
          <SectionHeading title={t('customers.form.nth', { number })} />
          <IconButton
            icon={Trash}
            label={t('customers.form.removeNth', { number })}
            onPress={() => onRemove(index)}
          />
        </Row>
      )}
      <Panel>
        {index === 0 ? (
          <MotorcycleDetails prefix={prefix} />
        ) : (
          <MotorcycleInputs prefix={prefix} customerId={customerId} />
        )}
      </Panel>
    </>
  );
}

// Formik redraws the list on each keystroke; its cards stay as they are.
const SteadyMotorcycleSection = memo(MotorcycleSection);

/** The motorcycles of a customer who is being registered. The first one's plate is asked above. */
export function FleetFields({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldArray name="motorcycles">
      {({ form, push, remove }) => {
        const motorcycles: NewMotorcycleValues[] = form.values.motorcycles;
        return (
          <ShiftGuard keys={motorcycles.map(({ id }) => id)}>
            {motorcycles.map(({ id }, index) => (
              <SteadyMotorcycleSection
                key={id}
                customerId={customerId}
                index={index}
                isOnlyOne={motorcycles.length === 1}
                onRemove={remove}
              />
            ))}
            <ActionButton
              look="outline"
              icon={Plus}
              label={t('customers.form.addAnother')}
              disabled={motorcycles.length >= MAX_FLEET_SIZE}
              onPress={() => push(newMotorcycleValues())}
            />
          </ShiftGuard>
        );
      }}
    </FieldArray>
  );
}
