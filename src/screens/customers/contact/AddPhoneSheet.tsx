import { Form, FormSubmit, FormText, Sheet } from '@components';
import {
  asCustomerPhones,
  editBetween,
  isMobile,
  phoneSchema,
  phonesOf,
  type Customer,
} from '@guaya/domain';
import { useCommand } from '@hooks/outbox/useCommand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const ASKING = {
  anyPhone: {
    schema: z.object({ phone: phoneSchema }),
    title: 'customers.contact.addPhone',
    label: 'customers.fields.phone',
    hint: 'customers.contact.staysInRecord',
    submit: 'common.save',
  },
  mobile: {
    schema: z.object({ phone: phoneSchema.refine(isMobile, 'mobileNeeded') }),
    title: 'customers.contact.addMobile',
    label: 'customers.contact.mobile',
    hint: 'customers.contact.onlyLandline',
    submit: 'customers.contact.saveAndWrite',
  },
} as const;

interface AddPhoneSheetProps {
  customer: Customer;
  asksFor: keyof typeof ASKING;
  onAdded?(phone: string): Promise<unknown>;
  onClose(): void;
}

export function AddPhoneSheet({
  customer,
  asksFor,
  onAdded,
  onClose,
}: AddPhoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useCommand('editCustomer');
  const { schema, title, label, hint, submit } = ASKING[asksFor];
  const { id, name, version } = customer;

  async function add({ phone }: { phone: string }): Promise<void> {
    const phones = asCustomerPhones([...phonesOf(customer), phone]);
    await save(
      { target: id, edit: editBetween(customer, phones), version },
      name,
    );
    onClose();
    await onAdded?.(phone);
  }

  return (
    <Sheet title={t(title)} onClose={onClose}>
      <Form schema={schema} initialValues={{ phone: '' }} onSubmit={add}>
        <FormText
          name="phone"
          kind="phone"
          autoFocus
          label={t(label)}
          hint={t(hint, { name })}
        />
        <FormSubmit label={t(submit)} />
      </Form>
    </Sheet>
  );
}
