import { Column, PagedList, SectionHeading } from '@components';
import { useInbox, type InboxItem } from '@hooks/appointments/useInbox';
import { InquiryCard } from '@screens/inquiries/InquiryCard';
import { StrandedBanner } from '@screens/workshops/StrandedBanner';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '../AppointmentCard';
import { RequestCard } from './RequestCard';

function ItemCard({ item }: { item: InboxItem }): ReactNode {
  switch (item.section) {
    case 'waiting':
      return <RequestCard request={item.subject} />;
    case 'inquiries':
      return <InquiryCard inquiry={item.subject} />;
    default:
      return <AppointmentCard appointment={item.subject} />;
  }
}

export function InboxList(): ReactNode {
  const { t } = useTranslation();
  const read = useInbox();
  return (
    <PagedList
      read={read}
      header={<StrandedBanner />}
      renderItem={(item, index) => (
        // The key keeps a recycled row from inheriting a busy Accept button.
        <Column key={item.id} gap="cards">
          {item.section !== read.data?.[index - 1]?.section && (
            <SectionHeading title={t(`appointments.inbox.${item.section}`)} />
          )}
          <ItemCard item={item} />
        </Column>
      )}
      empty={{
        icon: Inbox,
        tone: 'success',
        title: t('appointments.inbox.emptyTitle'),
        body: t('appointments.inbox.emptyBody'),
      }}
    />
  );
}
