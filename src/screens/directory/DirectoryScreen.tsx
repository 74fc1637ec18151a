import {
  AppText,
  Column,
  PagedList,
  ServerSearchBox,
  TitledPage,
  Toolbar,
  type EmptyStateProps,
} from '@components';
import { formatPlace, type Place } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useDirectory, usePlace } from '@hooks/directory/useDirectory';
import {
  isPlace,
  useDirectoryOrigin,
  type Origin,
} from '@hooks/directory/useDirectoryOrigin';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DirectoryFilters, type Filters } from './DirectoryFilters';
import { DirectoryMap } from './DirectoryMap';
import { ListingCard } from './ListingCard';
import { LocateRow, PlaceRow } from './OriginRows';

function useOriginLabel(origin: Origin | null | undefined): string {
  const { t } = useTranslation();
  if (isPlace(origin)) {
    return t('directory.near', { place: formatPlace(origin) });
  }
  if (origin === undefined) {
    return t('directory.locating');
  }
  return t(origin ? 'directory.nearYou' : 'directory.everywhere');
}

function useEmptyState(isNarrowed: boolean): EmptyStateProps {
  const { t } = useTranslation();
  const why = isNarrowed ? 'noMatch' : 'nothing';
  return {
    icon: Wrench,
    title: t(`directory.empty.${why}.title`),
    body: t(`directory.empty.${why}.body`),
  };
}

function IgnoredWords({ words }: { words: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    words.length > 0 && (
      <AppText role="alert" aria-live="polite" variant="caption">
        {t('directory.ignored', { words: words.join(' ') })}
      </AppText>
    )
  );
}

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useDevice();
  const { origin, problem, followPhone, choosePlace } = useDirectoryOrigin();
  const [text, setText] = useState('');
  // Each search gets a box of its own, so choosing a place leaves it empty.
  const [searchCount, setSearchCount] = useState(0);
  const [filters, setFilters] = useState<Filters>({});
  const [prefersMap, setPrefersMap] = useState(false);

  const place = usePlace(text);
  const read = useDirectory(
    { lat: origin?.lat, lon: origin?.lon, q: text || undefined, ...filters },
    { enabled: origin !== undefined || text !== '' },
  );
  const empty = useEmptyState(
    Boolean(text || filters.service || filters.openNow),
  );

  function searchAround(chosen: Place): void {
    Keyboard.dismiss();
    choosePlace(chosen);
    setText('');
    setSearchCount(searchCount + 1);
  }

  const viewSwitch = {
    icon: prefersMap ? List : MapIcon,
    label: t(prefersMap ? 'directory.showList' : 'directory.showMap'),
    onPress() {
      Keyboard.dismiss();
      setPrefersMap(!prefersMap);
    },
  };
  const ignoredWords = read.data?.[0]?.ignoredWords ?? [];
  const aboutText = (place || ignoredWords.length > 0) && (
    <Column gap="tiny">
      {place && <PlaceRow place={place} onChoose={searchAround} />}
      <IgnoredWords words={ignoredWords} />
    </Column>
  );
  const aboutOrigin = (origin === null || isPlace(origin)) && (
    <LocateRow problem={problem} onLocate={followPhone} />
  );

  return (
    <TitledPage
      title={t('directory.title')}
      subtitle={useOriginLabel(origin)}
      action={PinMap ? viewSwitch : undefined}
    >
      <Toolbar>
        <ServerSearchBox
          key={searchCount}
          placeholder={t('directory.search')}
          onSearch={setText}
        />
        <DirectoryFilters filters={filters} onFilter={setFilters} />
      </Toolbar>
      {prefersMap ? (
        <DirectoryMap read={read} empty={empty} origin={origin} place={place} />
      ) : (
        <PagedList
          // Another search starts at the top.
          key={JSON.stringify([text, filters])}
          read={read}
          header={text ? aboutText : aboutOrigin}
          renderItem={listing => (
            <ListingCard listing={listing} origin={origin} />
          )}
          empty={empty}
        />
      )}
    </TitledPage>
  );
}
