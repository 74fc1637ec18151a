import {
  SearchBox,
  TitledPage,
  Toolbar,
  type TitledPageProps,
} from '@components';
import type { CustomerFilter } from '@guaya/domain';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerFilters } from './CustomerFilters';
import { CustomerResults } from './CustomerResults';

interface BoxAndResultsProps {
  next?: NextScreen;
  hasFilters?: boolean;
  onType(text: string): void;
}

function BoxAndResults({
  next,
  hasFilters,
  onType,
}: BoxAndResultsProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const [filter, setFilter] = useState<CustomerFilter>();
  const clearFilter = useCallback(() => setFilter(undefined), []);

  function change(typed: string): void {
    setText(typed);
    onType(typed);
  }

  return (
    <>
      <Toolbar>
        <SearchBox
          placeholder={t('search.box')}
          value={text}
          onChange={change}
        />
        {hasFilters && (text === '' || filter) && (
          <CustomerFilters filter={filter} onChange={setFilter} />
        )}
      </Toolbar>
      <CustomerResults
        query={query}
        filter={filter}
        next={next}
        onClearFilter={clearFilter}
      />
    </>
  );
}

interface CustomerSearchPageProps extends Pick<
  TitledPageProps,
  'title' | 'subtitle' | 'action'
> {
  next?: NextScreen;
  /** Unless one is on, they make room for the results while the box has text. */
  hasFilters?: boolean;
}

export function CustomerSearchPage({
  next,
  hasFilters,
  ...titleBar
}: CustomerSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Not state, so that a keystroke leaves the page's frame alone.
  const typed = useRef('');
  // An empty book's page has a button of its own for this.
  const isEmpty = useCustomerBook()?.size === 0;
  const add = {
    label: t('search.register'),
    onPress: () =>
      navigation.navigate('RegisterCustomer', { query: typed.current, next }),
  };
  return (
    <TitledPage {...titleBar} add={isEmpty ? undefined : add}>
      <BoxAndResults
        next={next}
        hasFilters={hasFilters && !isEmpty}
        onType={text => (typed.current = text)}
      />
    </TitledPage>
  );
}
