import {
  AppText,
  ChoiceChips,
  EditFormPage,
  FormSwitch,
  Labelled,
  LoadedPage,
  Panel,
  SectionHeading,
  UnsentTag,
  useFormField,
} from '@components';
import { bookingRulesSchema, MAX_CAPACITY } from '@guaya/domain';
import { useCommand } from '@hooks/outbox/useCommand';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
} from '@hooks/workshops/useWorkshop';
import { noticeLabel } from '@i18n/workshops';
import { OWN_WORKSHOP } from '@outbox/commands/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from './Stepper';
import { StrandedBanner } from './StrandedBanner';

const USUAL_NOTICES = [0, 30, 60, 2 * 60, 4 * 60, 24 * 60, 48 * 60];

function CapacityField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<number>('capacity');
  return (
    <>
      <Stepper
        label={t('workshops.rules.capacity')}
        value={String(value)}
        down={{
          label: t('workshops.rules.fewer'),
          onPress: value > 1 ? () => setValue(value - 1) : null,
        }}
        up={{
          label: t('workshops.rules.more'),
          onPress: value < MAX_CAPACITY ? () => setValue(value + 1) : null,
        }}
      />
      <AppText variant="caption">{t('workshops.rules.capacityHint')}</AppText>
    </>
  );
}

function NoticeField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<number>('minNoticeMinutes');
  return (
    <Labelled
      label={t('workshops.rules.notice')}
      hint={t('workshops.rules.noticeHint')}
    >
      <ChoiceChips
        wrap
        choices={[...new Set([...USUAL_NOTICES, value])].map(minutes => ({
          value: String(minutes),
          label: noticeLabel(t, minutes),
        }))}
        selected={String(value)}
        onPress={minutes => setValue(Number(minutes))}
      />
    </Labelled>
  );
}

export function BookingRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useOwnWorkshop();
  const save = useCommand('editWorkshop');
  const leave = useLeaveTimetableForm();
  const title = t('workshops.rules.title');

  return (
    <LoadedPage title={title} read={read}>
      {workshop => (
        <EditFormPage
          title={title}
          schema={bookingRulesSchema}
          record={workshop}
          valuesOf={saved => saved}
          onSubmit={change =>
            save({ ...change, target: OWN_WORKSHOP }, workshop.name).then(leave)
          }
        >
          <UnsentTag id={OWN_WORKSHOP} />
          <StrandedBanner />
          <Panel>
            <CapacityField />
          </Panel>
          <SectionHeading title={t('workshops.rules.requests')} />
          <Panel>
            <FormSwitch
              name="autoConfirm"
              label={t('workshops.rules.autoConfirm')}
              caption={t('workshops.rules.autoConfirmCaption')}
            />
            <NoticeField />
          </Panel>
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
