import {
  Banner,
  ItemRow,
  RowGroup,
  ScrollBody,
  SectionHeading,
  TitledPage,
} from '@components';
import { RULE_GUIDES, type RuleTopic } from '@content/rules';
import { useLanguage } from '@hooks/common/useLanguage';
import type { RouteProps } from '@navigation/types';
import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccidentGuideRow } from './AccidentGuideRow';

const TOPICS: { topic: RuleTopic; icon: LucideIcon }[] = [
  { topic: 'documents', icon: IdCard },
  { topic: 'tickets', icon: ReceiptText },
  { topic: 'rights', icon: Scale },
];

export function GuidesScreen({ navigation }: RouteProps<'Guides'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <TitledPage
      title={t('safety.guidesTitle')}
      subtitle={t('safety.worksOffline')}
    >
      <ScrollBody>
        <AccidentGuideRow />
        <SectionHeading title={t('safety.rules')} />
        <RowGroup>
          {TOPICS.map(({ topic, icon }) => (
            <ItemRow
              key={topic}
              icon={icon}
              title={RULE_GUIDES[topic].title[language]}
              caption={RULE_GUIDES[topic].summary[language]}
              onPress={() => navigation.navigate('RuleGuide', { topic })}
            />
          ))}
        </RowGroup>
        <Banner message={t('safety.notLegalAdvice')} />
      </ScrollBody>
    </TitledPage>
  );
}
