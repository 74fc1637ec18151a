import {
  AppText,
  ContactButtons,
  ItemRow,
  Panel,
  PlateBadge,
} from '@components';
import {
  firstName,
  motorcycleName,
  type Inquiry,
  type MotorcycleIdentity,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function InquiryMotorcycle({
  motorcycle: { plate, brand, model },
}: {
  motorcycle: MotorcycleIdentity;
}): ReactNode {
  return (
    <ItemRow
      leading={<PlateBadge plate={plate} />}
      title={motorcycleName({ brand, model })}
    />
  );
}

/** Heads a conversation: the motorcycle, and the quicker ways to settle it. */
export function InquirySubject({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useTranslation();
  const { mine, theirs } = useViewerSide();
  const { motorcycle, owner, workshop, message } = inquiry;
  return (
    <Panel>
      {motorcycle && <InquiryMotorcycle motorcycle={motorcycle} />}
      {mine === 'owner' && !workshop.listed && (
        <AppText variant="caption">
          {t('directory.unlisted.callInstead')}
        </AppText>
      )}
      <ContactButtons
        phone={inquiry[theirs].phone}
        message={t(`inquiries.whatsApp.${mine}`, {
          owner: mine === 'owner' ? owner.name : firstName(owner.name),
          workshop: workshop.name,
          message,
        })}
      />
    </Panel>
  );
}
