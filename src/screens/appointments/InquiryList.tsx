import { PagedList, type EmptyStateProps } from '@components';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useInquiries } from '@hooks/inquiries/useInquiries';
import { InquiryCard } from '@screens/inquiries/InquiryCard';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Every inquiry of the owner or the workshop. `action` shows while there are none. */
export function InquiryList({
  action,
}: Pick<EmptyStateProps, 'action'>): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const read = useInquiries();
  return (
    <PagedList
      read={read}
      renderItem={inquiry => <InquiryCard inquiry={inquiry} />}
      empty={{
        icon: MessagesSquare,
        title: t('appointments.inquiries.emptyTitle'),
        body: t(`appointments.inquiries.emptyBody.${mine}`),
        action,
      }}
    />
  );
}
