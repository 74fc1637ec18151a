import { AppText, Row } from '@components';
import { formatPesos } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TotalRow({ total }: { total: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible spread wrap>
      <AppText variant="label">{t('orders.total')}</AppText>
      <AppText variant="figure">{formatPesos(total)}</AppText>
    </Row>
  );
}
