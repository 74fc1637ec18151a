import {
  ActionButton,
  AppText,
  ErrorLine,
  FormDay,
  FormText,
  Panel,
  ShiftGuard,
  useFormField,
} from '@components';
import type { ClosedDates, Day } from '@guaya/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ClosureFieldsProps {
  name: string;
  today: Day;
  onRemove(): void;
}

function ClosureFields({
  name,
  today,
  onRemove,
}: ClosureFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: dates, setValue } = useFormField<ClosedDates>(name);

  // The last day keeps up with the first, so closing for one day takes one pick.
  useEffect(() => {
    if (dates.to < dates.from) {
      setValue({ ...dates, to: dates.from });
    }
  }, [dates, setValue]);

  return (
    <Panel>
      <FormDay
        name={`${name}.from`}
        label={t('workshops.closed.from')}
        min={today}
      />
      <FormDay
        name={`${name}.to`}
        label={t('workshops.closed.to')}
        min={dates.from || today}
      />
      <FormText
        optional
        name={`${name}.note`}
        label={t('workshops.closed.note')}
        hint={t('workshops.closed.noteHint')}
      />
      <ActionButton
        look="dangerOutline"
        label={t('workshops.closed.remove')}
        onPress={onRemove}
      />
    </Panel>
  );
}

export function ClosedDatesField({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<ClosedDates[]>('closedDates');
  return (
    <ShiftGuard keys={Object.keys(value)}>
      {value.length === 0 && (
        <AppText color="secondaryText">{t('workshops.closed.none')}</AppText>
      )}
      {value.map((dates, index) => (
        <ClosureFields
          key={index}
          name={`closedDates.${index}`}
          today={today}
          onRemove={() => setValue(value.filter(other => other !== dates))}
        />
      ))}
      <ErrorLine error={error} />
      <ActionButton
        look="outline"
        icon={Plus}
        label={t('workshops.closed.add')}
        onPress={() => setValue([...value, { from: '', to: '', note: '' }])}
      />
    </ShiftGuard>
  );
}
