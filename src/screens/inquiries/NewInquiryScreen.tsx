import { Banner, FormPage, FormText, Panel } from '@components';
import { MAX_INQUIRY_TEXT, type NewInquiry } from '@guaya/domain';
import { useNewId } from '@hooks/common/useNewId';
import { isMissing } from '@hooks/data/isMissing';
import { useListing } from '@hooks/directory/useDirectory';
import { useMotorcycles } from '@hooks/motorcycles/useMotorcycles';
import { useAskToNotify } from '@hooks/notices/useNotices';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import type { RouteProps } from '@navigation/types';
import { queuedInquirySchema } from '@outbox/commands/inquiries';
import { UnlistedState } from '@screens/directory/UnlistedState';
import { MotorcycleChoice } from '@screens/motorcycles/MotorcycleChoice';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NewInquiryScreen({
  route,
  navigation,
}: RouteProps<'NewInquiry'>): ReactNode {
  const { t } = useTranslation();
  const { workshopId } = route.params;
  const id = useNewId();
  const listing = useListing(workshopId);
  const garage = useMotorcycles().data;
  const sendInquiry = useCommand('sendInquiry');
  const refused = useRefusedPayload('sendInquiry')?.inquiry;
  const askToNotify = useAskToNotify();

  async function submit(inquiry: NewInquiry & { id: string }): Promise<void> {
    const { name = '', phone = '' } = listing.data ?? {};
    const motorcycle =
      garage?.find(owned => owned.id === inquiry.motorcycleId) ?? null;
    await sendInquiry(
      { inquiry, motorcycle, workshop: { name, phone, listed: true } },
      name,
    );
    navigation.replace('Inquiry', { inquiryId: inquiry.id });
    askToNotify();
  }
  return (
    <FormPage
      title={t('inquiries.send')}
      subtitle={listing.data?.name}
      schema={queuedInquirySchema}
      initialValues={{
        id,
        workshopId,
        message: '',
        ...refused,
        motorcycleId: refused?.motorcycleId ?? '',
      }}
      submit={{ label: t('inquiries.send') }}
      onSubmit={submit}
    >
      {isMissing(listing) && <UnlistedState />}
      <Panel>
        <FormText
          name="message"
          kind="paragraph"
          label={t('inquiries.question')}
          placeholder={t('inquiries.example')}
          maxLength={MAX_INQUIRY_TEXT}
        />
        <MotorcycleChoice name="motorcycleId" optional />
      </Panel>
      <Banner icon={Eye} message={t('inquiries.whatTheySee')} />
    </FormPage>
  );
}
