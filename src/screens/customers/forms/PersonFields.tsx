import {
  ChoiceChips,
  Column,
  FormText,
  Panel,
  useFormField,
} from '@components';
import { DOCUMENT_TYPES } from '@guaya/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreFields } from './MoreFields';
import {
  DocumentTakenNotice,
  SharedPhoneNotice,
  useTypedDocument,
  type NoticeProps,
} from './PersonNotices';

interface PersonFieldsProps extends NoticeProps {
  focused?: 'name' | 'phone';
  /** The field that follows the document. */
  next?: string;
}

function DocumentFields({ next }: { next?: string }): ReactNode {
  const { t } = useTranslation();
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
          next={next}
          onFocusChange={() => setWasFocused(true)}
        />
        {showsTypes && (
          <ChoiceChips
            choices={DOCUMENT_TYPES.map(value => ({
              value,
              label: t(`customers.documentTypes.${value}`),
            }))}
            selected={type}
            onPress={setValue}
          />
        )}
      </Column>
    ),
    [type, showsTypes, next, setValue, t],
  );
}

export function PersonFields({
  focused,
  next,
  ...notice
}: PersonFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FormText
        name="name"
        kind="name"
        autoFocus={focused === 'name'}
        label={t('customers.fields.name')}
        next="phone"
      />
      <FormText
        name="phone"
        kind="phone"
        autoFocus={focused === 'phone'}
        label={t('customers.fields.phone')}
        next="nationalId"
      />
      <SharedPhoneNotice {...notice} />
      <DocumentFields next={next} />
      <DocumentTakenNotice {...notice} />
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
    </Panel>
  );
}
