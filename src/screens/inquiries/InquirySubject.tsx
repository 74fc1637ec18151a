import {
  ActionButton,
  ContactButtons,
  ItemRow,
  Panel,
  PlateBadge,
} from '@components';
import type { Inquiry } from '@guaya/domain';
import { useSides } from '@hooks/sides';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Heads a conversation: the motorcycle, and the quicker ways to settle it. */
export function InquirySubject({
  inquiry,
  onBook,
}: {
  inquiry: Inquiry;
  onBook(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { mine, theirs } = useSides();
  const { motorcycle, owner, workshop, message } = inquiry;
  return (
    <Panel>
      {motorcycle && (
        <ItemRow
          leading={<PlateBadge plate={motorcycle.plate} />}
          title={`${motorcycle.brand} ${motorcycle.model}`}
        />
      )}
      <ContactButtons
        phone={inquiry[theirs].phone}
        message={t(`inquiries.whatsApp.${mine}`, {
          owner: owner.name,
          workshop: workshop.name,
          message,
        })}
      />
      <ActionButton
        look="brand"
        icon={CalendarPlus}
        label={t(`inquiries.book.${mine}`)}
        onPress={onBook}
      />
    </Panel>
  );
}
