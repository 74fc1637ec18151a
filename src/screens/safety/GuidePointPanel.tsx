import { AppText, Column, Panel } from '@components';
import type { GuidePoint } from '@content/guide';
import { useLanguage } from '@hooks/common/useLanguage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface GuidePointPanelProps {
  point: GuidePoint;
  /** Its number, when the order matters. */
  step?: number;
}

export function GuidePointPanel({
  point,
  step,
}: GuidePointPanelProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, body, source } = point;
  return (
    <Panel>
      <Column gap="tiny">
        <AppText role="heading" variant="title">
          {step ? `${step}. ${title[language]}` : title[language]}
        </AppText>
        <AppText>{body[language]}</AppText>
        <AppText variant="caption">
          {source
            ? t('safety.citation', {
                law: source.law.name,
                articles: source.articles.join(', '),
                count: source.articles.length,
              })
            : t('safety.practicalAdvice')}
        </AppText>
      </Column>
    </Panel>
  );
}
