import {
  SearchBox,
  TitledPage,
  Toolbar,
  type TitledPageProps,
} from '@components';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerResults } from './CustomerResults';

interface BoxAndResultsProps {
  next?: NextScreen;
  onType(text: string): void;
}

function BoxAndResults({ next, onType }: BoxAndResultsProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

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
      </Toolbar>
      <CustomerResults query={query} next={next} />
    </>
  );
}

interface CustomerSearchPageProps extends Pick<
  TitledPageProps,
  'title' | 'subtitle' | 'action'
> {
  next?: NextScreen;
}

export function CustomerSearchPage({
  next,
  ...titleBar
}: CustomerSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Not state, so that a keystroke leaves the page's frame alone.
  const typed = useRef('');
  return (
    <TitledPage
      {...titleBar}
      add={{
        label: t('search.register'),
        onPress: () =>
          navigation.navigate('RegisterCustomer', {
            query: typed.current,
            next,
          }),
      }}
    >
      <BoxAndResults next={next} onType={text => (typed.current = text)} />
    </TitledPage>
  );
}
