import { Banner, Column, Panel } from '@components';
import { useCandidates, type Candidate } from '@hooks/search/useCustomerSearch';
import type { PickedCustomer } from '@navigation/types';
import { colors, gaps, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CustomerSummary } from './CustomerSummary';
import { useMarks } from './useMarks';

const USUAL_LIMIT = 3;
/** Two words, or a plate or number. A first name alone fits too many to mean anyone. */
const SAYS_ENOUGH = /\S\s+\S{3}|\d/;

interface SimilarCustomersProps {
  /** A name or a plate that is about to be registered. */
  query: string;
  limit?: number;
  exceptId?: string;
  onPick(picked: PickedCustomer): void;
}

function CandidateRow({
  query,
  onPick,
  ...candidate
}: Candidate & Pick<SimilarCustomersProps, 'query' | 'onPick'>): ReactNode {
  const { marks, picked } = useMarks(candidate, query);
  return (
    <Panel onPress={() => onPick(picked)} style={styles.row}>
      <Column fill gap="tiny">
        <CustomerSummary {...candidate} marks={marks} />
      </Column>
      <ChevronRight size={sizes.icon} color={colors.outline} />
    </Panel>
  );
}

/** Offers those in the book who may be the same, before a duplicate is made. */
export function SimilarCustomers({
  query: typed,
  limit = USUAL_LIMIT,
  exceptId,
  onPick,
}: SimilarCustomersProps): ReactNode {
  const { t } = useTranslation();
  const query = useDeferredValue(SAYS_ENOUGH.test(typed) ? typed : '');
  const candidates = useCandidates(query, limit, exceptId);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="attention"
      message={t('search.maybeKnown', { count: candidates.length })}
    >
      {candidates.map(candidate => (
        <CandidateRow
          key={candidate.customer.id}
          {...candidate}
          query={query}
          onPick={onPick}
        />
      ))}
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tiny,
    padding: gaps.cards,
  },
});
