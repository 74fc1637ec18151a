import { AppText, Column, PagedList, Row, SearchBox } from '@components';
import { foldText } from '@guaya/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewEntry } from './importer';
import { PreviewCard } from './PreviewCard';
import { TickRow } from './TickRow';

// A list this short is taken in at a glance.
const LONGEST_UNSEARCHED = 5;

export interface LeavingOutProps {
  leftOut: Set<PreviewEntry>;
  onLeaveOut(entries: Set<PreviewEntry>): void;
}

interface PreviewListProps extends LeavingOutProps {
  entries: PreviewEntry[];
  summary: ReactNode;
}

function searchText(text: string): string {
  return foldText(text).replace(/[\s.]/g, '');
}

/** One kind of entry, which the user can search and leave out. */
export function PreviewList({
  entries,
  summary,
  leftOut,
  onLeaveOut,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const items = useMemo(
    () =>
      entries.map(entry => ({
        id: String(entry.rowNumbers[0]),
        text: searchText(
          `${entry.title},${entry.caption},${entry.plates ?? ''}`,
        ),
        entry,
      })),
    [entries],
  );
  const found = useMemo(() => {
    const sought = searchText(query);
    return items.filter(({ text }) => text.includes(sought));
  }, [items, query]);
  const tickable = found.map(({ entry }) => entry).filter(entry => entry.rows);

  const areTicked = (some: PreviewEntry[]): boolean =>
    !some.some(entry => leftOut.has(entry));

  function toggle(some: PreviewEntry[]): void {
    const changed = new Set(leftOut);
    const untick = areTicked(some);
    some.forEach(entry =>
      untick ? changed.add(entry) : changed.delete(entry),
    );
    onLeaveOut(changed);
  }

  return (
    <PagedList
      read={{
        data: found,
        error: null,
        hasMore: false,
        loadMore() {},
        async refetch() {},
      }}
      subject={query}
      header={
        <>
          {!query && summary}
          {entries.length > LONGEST_UNSEARCHED && (
            <Row gap="cards">
              {tickable.length > 0 && (
                <TickRow
                  isTicked={areTicked(tickable)}
                  onPress={() => toggle(tickable)}
                >
                  <AppText variant="strong">{t('imports.all')}</AppText>
                </TickRow>
              )}
              <Column fill>
                <SearchBox
                  placeholder={t('imports.search')}
                  value={query}
                  onChange={setQuery}
                />
              </Column>
            </Row>
          )}
        </>
      }
      renderItem={({ entry }) => (
        <PreviewCard
          entry={entry}
          isLeftOut={leftOut.has(entry)}
          onToggle={() => toggle([entry])}
        />
      )}
      empty={{
        icon: ListChecks,
        title: t(query ? 'imports.noMatch.title' : 'imports.nothing'),
        body: t(query ? 'imports.noMatch.body' : 'errors.importNoRows'),
      }}
    />
  );
}
