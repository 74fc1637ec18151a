import { Toolbar, Column, Row, SearchBox } from '@components';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerResults } from './CustomerResults';
import { ScanButtons } from './ScanButtons';

/** A search box over a page's body, which gives way to the results while it has text. */
export function CustomerFinder({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <>
      <Toolbar>
        <Row>
          <Column fill>
            <SearchBox
              placeholder={t('search.find')}
              value={text}
              onChange={setText}
            />
          </Column>
          {text === '' && <ScanButtons compact />}
        </Row>
      </Toolbar>
      {query ? <CustomerResults query={query} /> : children}
    </>
  );
}
