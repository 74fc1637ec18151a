import {
  ChoiceChips,
  FormSwitch,
  FormText,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import { townsLike } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursField } from './HoursField';
import { ServicesField } from './ServicesField';
import { SpotField } from './SpotField';

const TOWNS_SUGGESTED = 6;

function TownSuggestions(): ReactNode {
  const { value, setValue } = useFormField<string>('city');
  const names = townsLike(value)
    .slice(0, TOWNS_SUGGESTED)
    .map(({ name }) => name);
  if (names.length === 0 || names.includes(value)) {
    return null;
  }
  return (
    <ChoiceChips
      choices={names.map(name => ({ value: name, label: name }))}
      selected={null}
      onPress={setValue}
    />
  );
}

/** The workshop's profile, as both its set-up and its later edits ask for it. */
export function WorkshopFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('workshops.sections.workshop')} />
      <Panel>
        <FormText
          name="name"
          next="phone"
          kind="name"
          label={t('workshops.name')}
        />
        <FormText
          name="phone"
          next="address"
          kind="phone"
          label={t('workshops.phone')}
          hint={t('workshops.phoneHint')}
        />
      </Panel>

      <SectionHeading title={t('workshops.sections.where')} />
      <Panel>
        <FormText
          name="address"
          next="city"
          kind="name"
          label={t('workshops.address')}
          hint={t('workshops.addressHint')}
        />
        <FormText name="city" kind="name" label={t('workshops.city')} />
        <TownSuggestions />
        <SpotField />
      </Panel>

      <SectionHeading title={t('workshops.sections.hours')} />
      <HoursField />

      <SectionHeading title={t('workshops.sections.directory')} />
      <Panel>
        <FormSwitch
          name="listed"
          label={t('workshops.listed')}
          caption={t('workshops.listedCaption')}
        />
        <ServicesField />
      </Panel>
    </>
  );
}
