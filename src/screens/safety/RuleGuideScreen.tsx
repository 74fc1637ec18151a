import { ScrollBody, TitledPage } from '@components';
import { RULE_GUIDES } from '@content/rules';
import { useLanguage } from '@hooks/common/useLanguage';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { GuidePointPanel } from './GuidePointPanel';
import { LegalNote } from './LegalNote';

export function RuleGuideScreen({ route }: RouteProps<'RuleGuide'>): ReactNode {
  const language = useLanguage();
  const { title, summary, points } = RULE_GUIDES[route.params.topic];
  return (
    <TitledPage title={title[language]} subtitle={summary[language]}>
      <ScrollBody>
        {points.map(point => (
          <GuidePointPanel key={point.title.en} point={point} />
        ))}
        <LegalNote points={points} />
      </ScrollBody>
    </TitledPage>
  );
}
