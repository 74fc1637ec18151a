import { ActionButton, Banner, FormText, useFormField } from '@components';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandAndLineFields, PlateField } from '../MotorcycleIdentityFields';
import { MoreFields } from './MoreFields';
import { PlateNotice, type PlateNoticeProps } from './PlateNotice';

function LinkNotice({ prefix }: { prefix: string }): ReactNode {
  const { t } = useTranslation();
  const claimId = useFormField<string | null>(`${prefix}claimId`);
  return claimId.value ? (
    <Banner
      tone="success"
      icon={Smartphone}
      message={t('customers.form.willLink')}
    >
      <ActionButton
        look="outline"
        label={t('customers.form.doNotLink')}
        onPress={() => claimId.setValue(null)}
      />
    </Banner>
  ) : null;
}

/** Everything but the plate. All of it can wait. */
export function MotorcycleDetails({ prefix }: { prefix: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <BrandAndLineFields prefix={prefix} />
      <MoreFields
        label={t('customers.form.moreOfMotorcycle')}
        names={['year', 'color', 'currentKm'].map(name => prefix + name)}
      >
        <FormText
          name={`${prefix}year`}
          kind="whole"
          label={t('customers.fields.year')}
          next={`${prefix}color`}
        />
        <FormText
          name={`${prefix}color`}
          label={t('customers.fields.color')}
          next={`${prefix}currentKm`}
        />
        <FormText
          name={`${prefix}currentKm`}
          kind="whole"
          label={t('customers.fields.km')}
        />
      </MoreFields>
      <LinkNotice prefix={prefix} />
    </>
  );
}

export function MotorcycleInputs({
  prefix = '',
  autoFocus,
  ...whose
}: PlateNoticeProps & { autoFocus?: boolean }): ReactNode {
  return (
    <>
      <PlateField
        prefix={prefix}
        autoFocus={autoFocus}
        next={`${prefix}brand`}
      />
      <PlateNotice prefix={prefix} {...whose} />
      <MotorcycleDetails prefix={prefix} />
    </>
  );
}
