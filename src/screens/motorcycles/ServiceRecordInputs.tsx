import { FormChoice, FormDay, FormText, Panel } from '@components';
import { bogotaDay, RECORD_TYPES } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ServiceRecordInputs(): ReactNode {
  const { t } = useTranslation();
  const types = RECORD_TYPES.map(type => ({
    value: type,
    label: t(`motorcycles.types.${type}`),
  }));
  return (
    <>
      <Panel>
        <FormChoice
          name="type"
          label={t('motorcycles.record.type')}
          choices={types}
        />
      </Panel>
      <Panel>
        <FormDay
          name="date"
          max={bogotaDay(new Date())}
          label={t('motorcycles.record.date')}
        />
        <FormText
          name="km"
          kind="whole"
          label={t('motorcycles.record.km')}
          next="cost"
        />
        <FormText
          optional
          name="cost"
          kind="whole"
          label={t('motorcycles.record.cost')}
          next="notes"
        />
        <FormText
          optional
          name="notes"
          kind="paragraph"
          label={t('motorcycles.record.notes')}
          placeholder={t('motorcycles.record.notesExample')}
        />
      </Panel>
    </>
  );
}
