import { ChoiceChips, Column, FormText, useFormField } from '@components';
import { suggestBrands, suggestLines } from '@guaya/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MotorcycleFieldProps {
  /** The path to the motorcycle inside the form, such as `motorcycles.0.`. */
  prefix?: string;
  /** The field that follows. */
  next?: string;
}

interface SuggestionsProps {
  prefix: string;
  field: 'brand' | 'model';
}

function Suggestions({ prefix, field }: SuggestionsProps): ReactNode {
  const brand = useFormField<string>(`${prefix}brand`).value;
  const { value, setValue } = useFormField<string>(prefix + field);

  // Keeps the chips from redrawing on keystrokes in other fields.
  return useMemo(() => {
    const names =
      field === 'brand' ? suggestBrands(value) : suggestLines(brand, value);
    const choices = names.map(name => ({ value: name, label: name }));
    return (
      choices.length > 0 && (
        <ChoiceChips choices={choices} selected={null} onPress={setValue} />
      )
    );
  }, [field, brand, value, setValue]);
}

export function PlateField({
  prefix = '',
  ...input
}: MotorcycleFieldProps & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <FormText
      name={`${prefix}plate`}
      kind="code"
      label={t('customers.fields.plate')}
      placeholder="ABC12D"
      {...input}
    />
  );
}

/** A common motorcycle takes two taps and no typing. */
export function BrandAndLineFields({
  prefix = '',
  next,
}: MotorcycleFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Column gap="small">
        <FormText
          name={`${prefix}brand`}
          kind="name"
          label={t('customers.fields.brand')}
          next={`${prefix}model`}
        />
        <Suggestions prefix={prefix} field="brand" />
      </Column>
      <Column gap="small">
        <FormText
          name={`${prefix}model`}
          kind="name"
          label={t('customers.fields.model')}
          next={next}
        />
        <Suggestions prefix={prefix} field="model" />
      </Column>
    </>
  );
}

export function MotorcycleIdentityFields({
  next,
}: {
  next?: string;
}): ReactNode {
  return (
    <>
      <PlateField next="brand" />
      <BrandAndLineFields next={next} />
    </>
  );
}
