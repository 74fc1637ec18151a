import {
  ActionButton,
  Column,
  EmptyState,
  NotLoaded,
  type EmptyStateProps,
} from '@components';
import { areInSameArea, type FoundListing, type Place } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import type { PagedRead } from '@hooks/data/useRead';
import type { Origin } from '@hooks/directory/useDirectoryOrigin';
import { gaps } from '@theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingCard } from './ListingCard';

interface DirectoryMapProps {
  read: PagedRead<FoundListing>;
  empty: EmptyStateProps;
  origin: Origin | null | undefined;
  /** The place that was typed, if one was. */
  place: Place | undefined;
}

export function DirectoryMap({
  read,
  empty,
  origin,
  place,
}: DirectoryMapProps): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useDevice();
  const [pressedId, setPressedId] = useState<string>();
  if (!read.data) {
    return <NotLoaded read={read} />;
  }
  const nearest =
    read.data.find(listing => place && areInSameArea(listing, place)) ??
    read.data[0];
  if (!nearest || !PinMap) {
    return <EmptyState {...empty} />;
  }
  // A pin in another city would shrink this one to a dot.
  const pinned = read.data.filter(listing => areInSameArea(listing, nearest));
  const selected = pinned.find(({ id }) => id === pressedId) ?? nearest;

  return (
    <Column fill>
      <Column fill>
        <PinMap
          pins={pinned.map(({ id, name, lat, lon }) => ({
            id,
            title: name,
            lat,
            lon,
          }))}
          center={nearest}
          selectedId={selected.id}
          onPressPin={setPressedId}
        />
        {read.hasMore && pinned.at(-1) === read.data.at(-1) && (
          <View style={styles.more}>
            <ActionButton
              look="outline"
              label={t('directory.showMore')}
              onPress={read.loadMore}
            />
          </View>
        )}
      </Column>
      <View style={styles.card}>
        <ListingCard listing={selected} origin={origin} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { position: 'absolute', top: gaps.small, alignSelf: 'center' },
  card: { padding: gaps.small },
});
