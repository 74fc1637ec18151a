import { AppText, Banner, Column, Panel } from '@components';
import type { Role } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const FATES = ['goes', 'stays'] as const;

/** What deleting an account of this role removes, and what it leaves. */
export function DeletionSummary({
  role,
  children,
}: {
  role: Role;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="danger" message={t('profile.close.final')} />
      <Panel>
        {FATES.map(fate => (
          <Column key={fate} gap="tiny">
            <AppText role="heading" variant="title">
              {t(`profile.close.${fate}`)}
            </AppText>
            <AppText>{t(`profile.close.${role}.${fate}`)}</AppText>
          </Column>
        ))}
        {children}
      </Panel>
    </>
  );
}
