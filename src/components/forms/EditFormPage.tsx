import { applyEdit, editBetween } from '@guaya/domain';
import { useRefusedChange } from '@hooks/outbox/useRefusedChange';
import type { VersionedEdit } from '@outbox/defineEdit';
import isEqual from 'fast-deep-equal';
import { useFormikContext } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { FormPage, type FormPageProps } from './FormPage';

interface EditFormPageProps<Saved, Fields> extends Omit<
  FormPageProps<object, Fields>,
  'initialValues' | 'onSubmit'
> {
  record: Saved;
  /** What the form shows for a record. */
  valuesOf(record: NoInfer<Saved>): object;
  onSubmit(
    change: VersionedEdit<NoInfer<Fields>>,
    fields: NoInfer<Fields>,
  ): Promise<unknown>;
}

/** The form may open on a cached record. A newer one replaces it while nothing is typed. */
function ReplaceIfUntouched({
  values,
  onReplaced,
}: {
  values: object;
  onReplaced(): void;
}): null {
  const { dirty, isSubmitting, resetForm, status } = useFormikContext();
  useEffect(() => {
    if (!dirty && !isSubmitting) {
      resetForm({ values, status: status && { ...status, values } });
      onReplaced();
    }
  });
  return null;
}

/** A form that edits a record, and submits only what the user changed. */
export function EditFormPage<
  Fields extends object,
  Saved extends Partial<Fields> & { version: number },
>({
  record,
  valuesOf,
  onSubmit,
  children,
  ...page
}: EditFormPageProps<Saved, Fields>): ReactNode {
  const [opened, setOpened] = useState(record);
  const [refused] = useState(useRefusedChange()?.payload);

  function valuesFor(saved: Saved): object {
    return valuesOf(
      refused && 'edit' in refused
        ? applyEdit<object, Saved>(saved, refused.edit)
        : saved,
    );
  }

  return (
    <FormPage
      {...page}
      initialValues={valuesFor(opened)}
      onSubmit={fields =>
        onSubmit(
          { edit: editBetween(opened, fields), version: opened.version },
          fields,
        )
      }
    >
      {children}
      {!isEqual(record, opened) && (
        <ReplaceIfUntouched
          values={valuesFor(record)}
          onReplaced={() => setOpened(record)}
        />
      )}
    </FormPage>
  );
}
