import { ChoiceChips, Column, FormText, useFormField } from '@components';
import { DOCUMENT_TYPES } from '@guaya/domain';
import { useFormikContext } from 'formik';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreFields } from './MoreFields';
import { OtherPhonesField } from './OtherPhonesField';
import {
  DocumentTakenNotice,
  useTypedDocument,
  type NoticeProps,
} from './PersonNotices';

function DocumentFields(): ReactNode {
  const { t } = useTranslation();
  const { setStatus } = useFormikContext();
  const { value: chosen, setValue } = useFormField<string>('documentType');
  const likely = useTypedDocument().documentType;
  const type = chosen || likely || 'CC';
  const [wasFocused, setWasFocused] = useState(false);
  const showsTypes = wasFocused || likely !== null;

  // Keeps the chips from redrawing on keystrokes in other fields.
  return useMemo(
    () => (
      <Column gap="small">
        <FormText
          name="nationalId"
          kind={type === 'passport' ? 'code' : 'whole'}
          optional
          label={t('customers.fields.nationalId')}
          onFocusChange={() => setWasFocused(true)}
        />
        {showsTypes && (
          <ChoiceChips
            choices={DOCUMENT_TYPES.map(value => ({
              value,
              label: t(`customers.documentTypes.${value}`),
            }))}
            selected={type}
            onPress={picked => {
              setValue(picked);
              // The number that was refused as a CC may be free as a CE.
              setStatus(undefined);
            }}
          />
        )}
      </Column>
    ),
    [type, showsTypes, setValue, setStatus, t],
  );
}

interface FieldProps {
  autoFocus?: boolean;
  next: string;
}

export function NameField(input: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      name="name"
      kind="name"
      label={t('customers.fields.name')}
      {...input}
    />
  );
}

export function PhoneField(input: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      name="phone"
      kind="phone"
      label={t('customers.fields.phone')}
      {...input}
    />
  );
}

/** Everything but the name and the first phone. All of it can wait. */
export function PersonDetails({ customerId }: NoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <OtherPhonesField />
      <DocumentFields />
      <DocumentTakenNotice customerId={customerId} />
      <MoreFields
        label={t('customers.form.moreOfCustomer')}
        names={['email', 'address', 'notes']}
      >
        <FormText
          name="email"
          kind="email"
          optional
          label={t('customers.fields.email')}
          next="address"
        />
        <FormText
          name="address"
          optional
          label={t('customers.fields.address')}
          next="notes"
        />
        <FormText
          name="notes"
          kind="paragraph"
          optional
          label={t('customers.fields.notes')}
        />
      </MoreFields>
    </>
  );
}
