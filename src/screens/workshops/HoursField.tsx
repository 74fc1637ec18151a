import { ItemRow, RowGroup, useFormField } from '@components';
import { hoursRuns, type HoursRun, type WeeklyHours } from '@guaya/domain';
import { useHoursLabels } from '@hooks/workshops/useWorkshopLabels';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { memo, useState, type ReactNode } from 'react';
import { HoursSheet } from './HoursSheet';

interface HoursRowsProps {
  hours: WeeklyHours;
  onChange(hours: WeeklyHours): void;
}

function HoursRows({ hours, onChange }: HoursRowsProps): ReactNode {
  const words = useHoursLabels();
  const [edited, setEdited] = useState<HoursRun | null>(null);
  return (
    <>
      <RowGroup>
        {hoursRuns(hours).map(run => (
          <ItemRow
            key={run.first}
            icon={run.stretches.length > 0 ? Clock : Moon}
            tone={run.stretches.length > 0 ? 'success' : 'neutral'}
            title={words.days(run)}
            caption={words.stretches(run.stretches)}
            onPress={() => setEdited(run)}
          />
        ))}
      </RowGroup>
      {edited && (
        <HoursSheet
          run={edited}
          onApply={changes => onChange({ ...hours, ...changes })}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

// Formik wakes every field on each keystroke.
const SteadyHoursRows = memo(HoursRows);

export function HoursField(): ReactNode {
  const { value, setValue } = useFormField<WeeklyHours>('hours');
  return <SteadyHoursRows hours={value} onChange={setValue} />;
}
