import { Band, ChoiceChips, SearchBox } from '@components';
import {
  COMMON_SERVICES,
  type CommonService,
  type DirectorySearch,
} from '@guaya/domain';
import { useServiceWords } from '@hooks/workshopWords';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const TYPING_PAUSE_MS = 250;

export type Filters = Pick<DirectorySearch, 'service' | 'openNow'>;

interface SearchProps {
  /** What was last searched for. Emptying it empties the box. */
  text: string;
  onSearch(text: string): void;
}

interface FilterProps {
  filters: Filters;
  onFilter(filters: Filters): void;
}

/** Keeps each keystroke to itself, and searches once the typing pauses. */
function PausingSearch({ text, onSearch }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(text);
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const pause = setTimeout(() => search(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  useEffect(() => {
    if (text === '') {
      setTyped('');
    }
  }, [text]);

  return (
    <SearchBox
      placeholder={t('directory.search')}
      value={typed}
      onChange={setTyped}
    />
  );
}

function FilterChips({ filters, onFilter }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const serviceWords = useServiceWords();
  const { service, openNow } = filters;

  function toggle(choice: CommonService | 'openNow'): void {
    onFilter(
      choice === 'openNow'
        ? { service, openNow: openNow ? undefined : true }
        : { openNow, service: choice === service ? undefined : choice },
    );
  }

  const choices = [
    { value: 'openNow' as const, label: t('directory.openNow') },
    ...COMMON_SERVICES.map(value => ({ value, label: serviceWords(value) })),
  ];
  return (
    <ChoiceChips
      choices={choices}
      selected={choices
        .map(({ value }) => value)
        .filter(value => (value === 'openNow' ? openNow : value === service))}
      onPress={toggle}
    />
  );
}

export function DirectoryBand({
  text,
  onSearch,
  filters,
  onFilter,
}: SearchProps & FilterProps): ReactNode {
  return (
    <Band>
      <PausingSearch text={text} onSearch={onSearch} />
      <FilterChips filters={filters} onFilter={onFilter} />
    </Band>
  );
}
