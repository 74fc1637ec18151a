import { fieldCodesOf, type FieldCodes } from '@guaya/domain';
import { useRefusedChange } from '@hooks/outbox/useRefusedChange';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import { FormikProvider, setIn, useFormik, type FormikErrors } from 'formik';
import { createContext, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

/** The form's text inputs by field name, so that focus can move between them. */
export const InputsContext = createContext(new Map<string, TextInput>());

/** Formik's `status` after a save has failed. */
export interface FailedSave {
  error: ErrorInfo;
  /** A field keeps the server's error until its value differs from these. */
  values: object;
}

export interface FormProps<Values, Input> {
  /** The schema of the route that it saves to. */
  schema: z.ZodType<Input>;

  initialValues: Values;
  /** What this throws is shown on the form. */
  onSubmit(input: Input): Promise<unknown>;
  children: ReactNode;
}

function nested<Values>(codes: FieldCodes): FormikErrors<Values> {
  return Object.entries(codes).reduce(
    (errors, [path, code]) => setIn(errors, path, code),
    {},
  );
}

export function Form<Values extends object, Input>({
  schema,
  initialValues,
  onSubmit,
  children,
}: FormProps<Values, Input>): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInput>());
  const refusal = useRefusedChange()?.error;

  const formik = useFormik<Values>({
    initialValues,
    initialStatus: refusal && { error: refusal, values: initialValues },
    validate(values) {
      const { error } = schema.safeParse(values);
      return error && nested<Values>(fieldCodesOf(error));
    },
    async onSubmit(values, { setStatus, resetForm }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
        resetForm({ values });
      } catch (error) {
        setStatus({ error: toApiError(error), values } satisfies FailedSave);
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <InputsContext value={inputs}>{children}</InputsContext>
    </FormikProvider>
  );
}
