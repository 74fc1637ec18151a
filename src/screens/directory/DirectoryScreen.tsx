import {
  PagedList,
  ServerSearchBox,
  TitledPage,
  Toolbar,
  type EmptyStateProps,
} from '@components';
import { formatPlace, type Place } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useDirectory, usePlaces } from '@hooks/directory/useDirectory';
import {
  isPlace,
  useDirectoryOrigin,
  type Origin,
} from '@hooks/directory/useDirectoryOrigin';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DirectoryFilters, type Filters } from './DirectoryFilters';
import { DirectoryMap } from './DirectoryMap';
import { ListingCard } from './ListingCard';
import { OriginNotice, PlaceChoices } from './OriginChoices';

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

function useEmptyState(isNarrowed: boolean, places: Place[]): EmptyStateProps {
  const { t } = useTranslation();
  const whyNoMatch = places.length > 0 ? 'onlyPlaces' : 'noMatch';
  const why = isNarrowed ? whyNoMatch : 'nothing';
  return {
    icon: Wrench,
    title: t(`directory.empty.${why}.title`),
    body: t(`directory.empty.${why}.body`),
  };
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

  const places = usePlaces(text);
  const read = useDirectory(
    { lat: origin?.lat, lon: origin?.lon, q: text || undefined, ...filters },
    { enabled: origin !== undefined || text !== '' },
  );
  const empty = useEmptyState(
    Boolean(text || filters.service || filters.openNow),
    places,
  );

  const search = useCallback((typed: string) => {
    setText(typed);
    // The places that match are offered above the list.
    setPrefersMap(preferred => preferred && typed === '');
  }, []);

  function searchAround(place: Place): void {
    Keyboard.dismiss();
    choosePlace(place);
    setText('');
    setSearchCount(searchCount + 1);
  }

  const viewSwitch = {
    icon: prefersMap ? List : MapIcon,
    label: t(prefersMap ? 'directory.showList' : 'directory.showMap'),
    onPress: () => setPrefersMap(!prefersMap),
  };
  const placeChoices = places.length > 0 && (
    <PlaceChoices places={places} onChoose={searchAround} />
  );
  const originNotice = (origin === null || isPlace(origin)) && (
    <OriginNotice place={origin} problem={problem} onLocate={followPhone} />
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
          onSearch={search}
        />
        <DirectoryFilters filters={filters} onFilter={setFilters} />
      </Toolbar>
      {prefersMap ? (
        <DirectoryMap read={read} empty={empty} />
      ) : (
        <PagedList
          // Another search starts at the top.
          key={JSON.stringify([text, filters])}
          read={read}
          header={text ? placeChoices : originNotice}
          renderItem={listing => <ListingCard listing={listing} />}
          empty={empty}
        />
      )}
    </TitledPage>
  );
}
