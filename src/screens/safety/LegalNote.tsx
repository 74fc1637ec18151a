import { AppText, Banner } from '@components';
import type { GuidePoint } from '@content/guide';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Ends a guide: what it is not, and the date of each law that its points cite. */
export function LegalNote({ points }: { points: GuidePoint[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const laws = new Set(points.flatMap(({ source }) => source?.law ?? []));
  return (
    <Banner message={t('safety.notLegalAdvice')}>
      {[...laws].map(({ name, textDate }) => (
        <AppText key={name} variant="caption">
          {t('safety.textDate', { law: name, date: dates.day(textDate) })}
        </AppText>
      ))}
    </Banner>
  );
}
