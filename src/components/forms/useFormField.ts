import { isErrorCode } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';
import type { FailedSave } from './Form';

interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** In the user's words, once the field has been left or the form sent. */
  error: string | undefined;
  markTouched(): void;
}

/** One field of the enclosing `Form`, by path: `name`, `motorcycles.0.plate`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { getFieldMeta, setFieldValue, setFieldTouched, submitCount, status } =
    useFormikContext();
  const messageFor = useErrorMessage();
  const { value, error: ownCode, touched } = getFieldMeta<Value>(name);

  const failed: FailedSave | undefined = status;
  const serverCode =
    getIn(failed?.values, name) === value
      ? failed?.error.fields?.[name]
      : undefined;
  const code = serverCode ?? (touched || submitCount > 0 ? ownCode : undefined);

  return {
    value,
    error:
      typeof code === 'string' && isErrorCode(code)
        ? messageFor({ code, details: failed?.error.details })
        : undefined,
    setValue: useCallback(
      next => {
        setFieldValue(name, next);
      },
      [name, setFieldValue],
    ),
    markTouched: useCallback(() => {
      setFieldTouched(name, true, false);
    }, [name, setFieldTouched]),
  };
}
