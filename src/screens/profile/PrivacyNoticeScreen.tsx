import { AppText, Panel, ScrollBody, TitledPage } from '@components';
import { useSupportContact } from '@hooks/account/useSupportContact';
import { useRuntime } from '@hooks/common/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const contact = useSupportContact();
  const controller =
    useRuntime().settings.dataController || t('accounts.defaultContact');
  const sections = t('privacy.sections', {
    returnObjects: true,
    contact,
    controller,
  });
  return (
    <TitledPage title={t('privacy.title')} subtitle={t('privacy.law')}>
      <ScrollBody>
        {sections.map(({ title, body }) => (
          <Panel key={title}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText selectable>{body}</AppText>
          </Panel>
        ))}
      </ScrollBody>
    </TitledPage>
  );
}
