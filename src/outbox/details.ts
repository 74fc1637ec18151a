import type { DateFormat } from '@i18n/dates';
import type { TFunction } from 'i18next';

/** A line of the tray: one thing that was typed, and what it replaces. */
export interface Detail {
  label: string;
  value: string | null;
  before: string | null;
}

export interface Formatters {
  t: TFunction;
  dates: DateFormat;
}

type FieldDetails<Value> = (value: Value, before?: Value) => Detail[];

/** How the tray shows each field. One that is left out does not compile. */
export type DetailsByField<Fields> = {
  [Field in keyof Fields]-?: FieldDetails<Fields[Field]>;
};

export function labelled<Value>(
  label: string,
  format: (value: Value) => string = String,
): FieldDetails<Value | null | undefined> {
  const text = (value: Value | null | undefined): string | null =>
    value === null || value === undefined ? null : format(value) || null;
  return (value, before) => [
    { label, value: text(value), before: text(before) },
  ];
}

export function yesOrNo(t: TFunction): (isOn: boolean) => string {
  return isOn => t(isOn ? 'outbox.yes' : 'outbox.no');
}

export function detailsOf<Fields>(
  byField: DetailsByField<Fields>,
  values: NoInfer<Partial<Fields>>,
  before: NoInfer<Partial<Fields>> = {},
): Detail[] {
  return (Object.keys(byField) as (keyof Fields)[])
    .filter(field => field in values)
    .flatMap(field =>
      byField[field](values[field] as Fields[keyof Fields], before[field]),
    )
    .filter(detail => detail.value !== detail.before);
}
