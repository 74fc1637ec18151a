import {
  AppText,
  InitialsAvatar,
  ItemRow,
  Panel,
  PlateBadge,
  Row,
  StatusTag,
  UnsentTag,
} from '@components';
import { inquiryStage, lastAuthorOf, type Inquiry } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function InquiryCard({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { mine, theirs } = useViewerSide();
  const { id, status, unread, motorcycle, updatedAt } = inquiry;
  const { name } = inquiry[theirs];
  const lastAuthor = lastAuthorOf(inquiry);
  const text = lastAuthor === 'owner' ? inquiry.message : inquiry.reply;

  return (
    <Panel onPress={() => navigation.navigate('Inquiry', { inquiryId: id })}>
      <ItemRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        caption={dates.dayAndTime(updatedAt, 'brief')}
        trailing={
          unread && <StatusTag tone="danger" label={t('inquiries.unread')} />
        }
      />
      <AppText variant={unread ? 'strong' : 'body'} numberOfLines={2}>
        {lastAuthor === mine ? t('inquiries.fromMe', { text }) : text}
      </AppText>
      <Row spread wrap>
        <StatusTag
          tone={status === 'open' ? 'attention' : 'success'}
          label={t(`inquiries.statuses.${inquiryStage(inquiry)}`)}
        />
        <UnsentTag id={id} />
        {motorcycle && <PlateBadge plate={motorcycle.plate} />}
      </Row>
    </Panel>
  );
}
