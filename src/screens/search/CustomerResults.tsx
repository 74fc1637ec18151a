import {
  ActionButton,
  AppText,
  Column,
  PagedList,
  SectionHeading,
} from '@components';
import type { Customer } from '@guaya/domain';
import { useContinueWith } from '@hooks/search/useContinueWith';
import {
  useCustomerMatches,
  useRecentCustomers,
  type Candidate,
  type CustomerMatches,
} from '@hooks/search/useCustomerSearch';
import type { PickedCustomer } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CustomerMatch } from './CustomerMatch';
import { ScanButtons } from './ScanButtons';
import { useNoResults, type ResultsSubject } from './useNoResults';

interface ListedCustomer extends Candidate {
  id: string;
  /** Set on the first row of a section. */
  heading?: string;
}

/** A recent customer is listed again among everyone, hence the heading in the id. */
function section(
  customers: Customer[],
  heading?: string,
  isSimilar: boolean = false,
): ListedCustomer[] {
  return customers.map((customer, place) => ({
    id: `${heading} ${customer.id}`,
    customer,
    isSimilar,
    heading: place === 0 ? heading : undefined,
  }));
}

function useRows(
  { data: matches, similar }: CustomerMatches,
  isEveryone: boolean,
): ListedCustomer[] | undefined {
  const { t } = useTranslation();
  const recent = useRecentCustomers();
  if (!matches) {
    return undefined;
  }
  return isEveryone && recent.length > 0
    ? [
        ...section(recent, t('search.recent')),
        ...section(matches, t('search.everyone')),
      ]
    : [...section(matches), ...section(similar, t('search.similar'), true)];
}

function Results(subject: ResultsSubject): ReactNode {
  const { query, filter, next } = subject;
  const navigation = useNavigation();
  const continueWith = useContinueWith(next);
  const matches = useCustomerMatches(query, filter);
  const isEveryone = !query && !filter;
  const rows = useRows(matches, isEveryone);
  const noResults = useNoResults(subject);

  function pick(picked: PickedCustomer): void {
    Keyboard.dismiss();
    if (next) {
      continueWith(picked);
    } else {
      navigation.navigate('CustomerProfile', picked);
    }
  }

  const areAllSimilar = rows?.[0]?.isSimilar;
  // Those found may all be other people, so the last of them offers the next step too.
  const lastId = query && !matches.hasMore ? rows?.at(-1)?.id : undefined;

  return (
    <PagedList
      read={{ ...matches, data: rows }}
      subject={`${filter} ${query}`}
      header={
        isEveryone ? (
          <ScanButtons next={next} />
        ) : (
          areAllSimilar && <AppText variant="strong">{noResults.title}</AppText>
        )
      }
      empty={noResults}
      renderItem={({ id, heading, ...candidate }) => (
        <Column gap="cards">
          {heading ? <SectionHeading title={heading} /> : null}
          <CustomerMatch {...candidate} query={query} onPick={pick} />
          {id === lastId && (
            <ActionButton look="outline" {...noResults.action} />
          )}
        </Column>
      )}
    />
  );
}

// With a deferred query, this lets the box show a keystroke before the list redraws.
export const CustomerResults = memo(Results);
