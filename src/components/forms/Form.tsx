import { fieldCodesOf, type FieldCodes } from '@guaya/domain';
import { useDrafts } from '@hooks/drafts';
import { asFailure, type Fault } from '@services/failure';
import type { Draft } from '@store/outbox.slice';
import {
  FormikProvider,
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
} from 'formik';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

/** The form's text inputs by field name, so that focus can move between them. */
export const InputsContext = createContext(new Map<string, TextInput>());

/** Formik's `status` after a save has failed. */
export interface FailedSave {
  fault: Fault;
  /** A field keeps the server's error until its value differs from these. */
  values: object;
}

export interface FormProps<Values, Input> {
  /** The schema of the route that it saves to. */
  schema: z.ZodType<Input>;
  /** Holds the new record's `id`, or the `version` that an edit starts from. */
  initialValues: Values;
  /** Hand `draft` on to the save. What this throws is shown on the form. */
  onSubmit(input: Input, draft: Draft): Promise<unknown>;
  children: ReactNode;
}

function nested<Values>(codes: FieldCodes): FormikErrors<Values> {
  return Object.entries(codes).reduce(
    (errors, [path, code]) => setIn(errors, path, code),
    {},
  );
}

function versionOf(values: object): unknown {
  return 'version' in values ? values.version : undefined;
}

function changedFields(values: object, before: object): object {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== getIn(before, name),
    ),
  );
}

export function Form<Values extends object, Input>({
  schema,
  initialValues,
  onSubmit,
  children,
}: FormProps<Values, Input>): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInput>());
  const version = versionOf(initialValues);
  const isEdit = version !== undefined;
  const { resumed, draftOf } = useDrafts({ isEdit });
  const startingValues = {
    ...initialValues,
    ...resumed?.draft?.values,
    version,
  };

  const formik = useFormik<Values>({
    initialValues: startingValues,
    initialStatus: resumed?.refusal && {
      fault: resumed.refusal,
      values: startingValues,
    },
    validate(values) {
      const { error } = schema.safeParse(values);
      return error && nested<Values>(fieldCodesOf(error));
    },
    async onSubmit(values, { setStatus, resetForm }) {
      setStatus(undefined);
      try {
        await onSubmit(
          schema.parse(values),
          draftOf(isEdit ? edits() : values),
        );
        resetForm({ values });
      } catch (error) {
        setStatus({ fault: asFailure(error), values } satisfies FailedSave);
      }
    },
  });

  /** Only what the user changed, so that a second try undoes nobody else's change. */
  function edits(): object {
    return {
      ...resumed?.draft?.values,
      ...changedFields(formik.values, formik.initialValues),
    };
  }

  // The form may open on a cached record. A newer one replaces it while nothing
  // is typed. After a conflict the typing stays, and can be saved knowingly.
  useEffect(() => {
    if (version === versionOf(formik.values)) {
      return;
    }
    if (formik.status?.fault.code === 'staleVersion') {
      const merged = { ...startingValues, ...edits() };
      formik.resetForm({ values: startingValues, status: formik.status });
      formik.setValues(merged);
    } else if (!formik.dirty) {
      formik.resetForm({ values: startingValues });
    }
  });

  return (
    <FormikProvider value={formik}>
      <InputsContext value={inputs}>{children}</InputsContext>
    </FormikProvider>
  );
}
