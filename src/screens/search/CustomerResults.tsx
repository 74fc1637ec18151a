import {
  ActionButton,
  Column,
  PagedList,
  SectionHeading,
  type EmptyStateProps,
} from '@components';
import type { Customer } from '@guaya/domain';
import { useContinueWith } from '@hooks/search/useContinueWith';
import {
  useCustomerMatches,
  useRecentCustomers,
} from '@hooks/search/useCustomerSearch';
import type { NextScreen, PickedCustomer } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CustomerMatch } from './CustomerMatch';
import { ScanButtons } from './ScanButtons';

interface ListedCustomer {
  id: string;
  customer: Customer;
  /** Set on the first row of a section. */
  heading?: string;
}

/** A recent customer is listed again among everyone, hence the heading in the id. */
function section(customers: Customer[], heading?: string): ListedCustomer[] {
  return customers.map((customer, place) => ({
    id: `${heading} ${customer.id}`,
    customer,
    heading: place === 0 ? heading : undefined,
  }));
}

function useRows(
  query: string,
  matches: Customer[] | undefined,
): ListedCustomer[] | undefined {
  const { t } = useTranslation();
  const recent = useRecentCustomers();
  if (!matches || query || recent.length === 0) {
    return matches && section(matches);
  }
  return [
    ...section(recent, t('search.recent')),
    ...section(matches, t('search.everyone')),
  ];
}

interface CustomerResultsProps {
  query: string;
  /** Without it, a customer opens over this screen. */
  next?: NextScreen;
}

function Results({ query, next }: CustomerResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const continueWith = useContinueWith(next);
  const matches = useCustomerMatches(query);
  const rows = useRows(query, matches.data);

  function pick(picked: PickedCustomer): void {
    Keyboard.dismiss();
    if (next) {
      continueWith(picked);
    } else {
      navigation.navigate('CustomerProfile', picked);
    }
  }

  const register = {
    icon: UserPlus,
    label: t(query ? 'search.registerAsNew' : 'search.register'),
    onPress: () => navigation.navigate('RegisterCustomer', { query, next }),
  };
  const empty: EmptyStateProps = query
    ? {
        icon: SearchX,
        title: t('search.noMatch', { query }),
        body: t('search.noMatchBody'),
      }
    : {
        icon: Users,
        title: t('search.emptyTitle'),
        body: t('search.emptyBody'),
      };
  // Those found may all be other people, so the last of them offers it too.
  const lastId = query && !matches.hasMore ? rows?.at(-1)?.id : undefined;

  return (
    <PagedList
      read={{ ...matches, data: rows }}
      subject={query}
      header={!query && <ScanButtons next={next} />}
      empty={{ ...empty, action: register }}
      renderItem={({ id, customer, heading }) => (
        <Column gap="cards">
          {heading ? <SectionHeading title={heading} /> : null}
          <CustomerMatch customer={customer} query={query} onPick={pick} />
          {id === lastId && <ActionButton look="outline" {...register} />}
        </Column>
      )}
    />
  );
}

// With a deferred query, this lets the box show a keystroke before the list redraws.
export const CustomerResults = memo(Results);
