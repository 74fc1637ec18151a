import { ActionButton, Banner, FormText, useFormField } from '@components';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleIdentityFields } from '../MotorcycleIdentityFields';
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

export function MotorcycleInputs({
  prefix = '',
  ...whose
}: PlateNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MotorcycleIdentityFields
        prefix={prefix}
        plateNotice={<PlateNotice prefix={prefix} {...whose} />}
      />
      <MoreFields
        label={t('customers.form.moreOfMotorcycle')}
        names={['year', 'color', 'currentKm'].map(name => prefix + name)}
      >
        <FormText
          name={`${prefix}year`}
          kind="whole"
          optional
          label={t('customers.fields.year')}
          next={`${prefix}color`}
        />
        <FormText
          name={`${prefix}color`}
          optional
          label={t('customers.fields.color')}
          next={`${prefix}currentKm`}
        />
        <FormText
          name={`${prefix}currentKm`}
          kind="whole"
          optional
          label={t('customers.fields.km')}
        />
      </MoreFields>
      <LinkNotice prefix={prefix} />
    </>
  );
}
