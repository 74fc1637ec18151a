import {
  formatNationalId,
  formatNumber,
  formatPhone,
  type Customer,
  type CustomerFields,
  type CustomerMotorcycleFields,
  type CustomerMotorcycleRef,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { v4 as uuid } from 'uuid';

type AsTyped<Fields> = Record<keyof Fields, string>;

export interface CustomerValues extends AsTyped<
  Omit<CustomerFields, 'otherPhones'>
> {
  otherPhones: string[];
}

export interface NewMotorcycleValues extends AsTyped<CustomerMotorcycleFields> {
  id: string;
  takesOver: CustomerMotorcycleRef | null;
  claimId: string | null;
}

/** What a form shows for a customer. What is not known is blank. */
export function customerValues({
  documentType = null,
  nationalId = null,
  ...customer
}: Partial<Customer>): CustomerValues {
  return {
    name: customer.name ?? '',
    phone: formatPhone(customer.phone),
    otherPhones: customer.otherPhones?.map(formatPhone) ?? [],
    documentType: documentType ?? '',
    nationalId: formatNationalId({ documentType, nationalId }),
    email: customer.email ?? '',
    address: customer.address ?? '',
    notes: customer.notes ?? '',
  };
}

export function motorcycleValues({
  currentKm = null,
  ...motorcycle
}: Partial<CustomerMotorcycleFields>): AsTyped<CustomerMotorcycleFields> {
  return {
    plate: motorcycle.plate ?? '',
    brand: motorcycle.brand ?? '',
    model: motorcycle.model ?? '',
    year: String(motorcycle.year ?? ''),
    color: motorcycle.color ?? '',
    currentKm: currentKm === null ? '' : formatNumber(currentKm),
  };
}

export function newMotorcycleValues({
  id = uuid(),
  takesOver = null,
  claimId = null,
  ...known
}: Partial<NewCustomerMotorcycle> = {}): NewMotorcycleValues {
  return { ...motorcycleValues(known), id, takesOver, claimId };
}

export function isBlankMotorcycle(values: NewMotorcycleValues): boolean {
  const { plate, brand, model, year, color, currentKm } = values;
  return [plate, brand, model, year, color, currentKm].join('').trim() === '';
}

/** A phone's field that was added and left empty is no phone. */
export function withoutBlankPhone<Values extends CustomerValues>(
  values: Values,
): Values {
  const { otherPhones } = values;
  return otherPhones.at(-1)?.trim() === ''
    ? { ...values, otherPhones: otherPhones.slice(0, -1) }
    : values;
}
