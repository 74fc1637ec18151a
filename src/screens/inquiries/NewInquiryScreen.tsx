import { Banner, FormPage, FormText, Panel } from '@components';
import { MAX_INQUIRY_TEXT, newInquirySchema } from '@guaya/domain';
import { useListing } from '@hooks/directory';
import { useSendInquiry } from '@hooks/inquiries';
import { useAskToNotify } from '@hooks/notices';
import { isMissing } from '@hooks/missing';
import { useNewId } from '@hooks/runtime';
import type { RouteProps } from '@navigation/types';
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
  const sendInquiry = useSendInquiry();
  const askToNotify = useAskToNotify();
  return (
    <FormPage
      title={t('inquiries.send')}
      subtitle={listing.data?.name}
      schema={newInquirySchema}
      initialValues={{ id, workshopId, motorcycleId: '', message: '' }}
      submit={{ label: t('inquiries.send') }}
      onSubmit={async (inquiry, draft) => {
        const sent = await sendInquiry(inquiry, draft);
        if (sent) {
          navigation.replace('Inquiry', { inquiryId: sent.id });
        } else {
          navigation.goBack();
        }
        askToNotify();
      }}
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
