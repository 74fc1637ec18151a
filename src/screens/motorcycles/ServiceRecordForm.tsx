import { FormChoice, FormDay, FormPage, FormText, Panel } from '@components';
import {
  bogotaDay,
  RECORD_TYPES,
  type Mileage,
  type Motorcycle,
  type ServiceRecord,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import type { SaveForm } from '@hooks/writes';
import type { Draft } from '@store/outbox.slice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useJumpCheck } from './useJumpCheck';

interface ServiceRecordFormProps<Input> {
  title: string;
  motorcycle: Motorcycle;
  schema: z.ZodType<Input>;
  initialValues: object;
  save: SaveForm<Input, ServiceRecord>;
  /** Drawn under the fields. */
  children?: ReactNode;
}

/** A record's km can raise the mileage, so a jump is confirmed here too. */
export function ServiceRecordForm<Input extends Mileage>({
  motorcycle,
  save,
  children,
  ...page
}: ServiceRecordFormProps<Input>): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const jump = useJumpCheck(motorcycle);
  const types = RECORD_TYPES.map(type => ({
    value: type,
    label: t(`motorcycles.types.${type}`),
  }));

  async function submit(record: Input, draft: Draft): Promise<void> {
    if (jump.letsThrough(record.km)) {
      close(await save(record, draft));
    }
  }

  return (
    <FormPage {...page} subtitle={motorcycle.plate} onSubmit={submit}>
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
      {children}
      {jump.question}
    </FormPage>
  );
}
