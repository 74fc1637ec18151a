import { ItemRow, RowGroup, useFormField } from '@components';
import {
  hoursRuns,
  hoursWhenOpen,
  type HoursRun,
  type OpenStretch,
  type WeeklyHours,
} from '@guaya/domain';
import { useHoursLabels } from '@hooks/workshops/useWorkshopLabels';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { memo, useState, type ReactNode } from 'react';
import { HoursSheet, type HoursChoice } from './HoursSheet';

interface HoursRowsProps {
  hours: WeeklyHours;
  onChange(hours: WeeklyHours): void;
}

function HoursRows({ hours, onChange }: HoursRowsProps): ReactNode {
  const words = useHoursLabels();
  const [edited, setEdited] = useState<HoursRun | null>(null);
  // A day that is switched off remembers its hours, in case it is switched on again.
  const [remembered, setRemembered] = useState<Partial<WeeklyHours>>({});

  function apply({ days, isOpen, stretches }: HoursChoice): void {
    const onEachDay = (dayHours: OpenStretch[]): Partial<WeeklyHours> =>
      Object.fromEntries(days.map(day => [day, dayHours]));
    setRemembered({ ...remembered, ...onEachDay(stretches) });
    onChange({ ...hours, ...onEachDay(isOpen ? stretches : []) });
  }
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
          whenOpen={hoursWhenOpen({ ...hours, ...remembered }, edited.first)}
          onApply={apply}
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
