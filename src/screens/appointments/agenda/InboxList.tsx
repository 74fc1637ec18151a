import { Column, PagedList, SectionHeading } from '@components';
import { useInbox, type InboxItem } from '@hooks/appointments/useInbox';
import { InquiryCard } from '@screens/inquiries/InquiryCard';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionAlerts } from '../AgendaAlerts';
import { AppointmentCard } from '../AppointmentCard';
import { DecisionCard } from '../DecisionCard';

function ItemCard({ item }: { item: InboxItem }): ReactNode {
  switch (item.section) {
    case 'waiting':
      return <DecisionCard appointment={item.subject} />;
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
      header={<DecisionAlerts />}
      renderItem={(item, index) => (
        <Column gap="cards">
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
