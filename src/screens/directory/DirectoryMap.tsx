import {
  ActionButton,
  Column,
  EmptyState,
  NotLoaded,
  type EmptyStateProps,
} from '@components';
import type { Listing } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import type { PagedRead } from '@hooks/data/useRead';
import { gaps } from '@theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingCard } from './ListingCard';

/** A pin in another city would shrink this one to a dot. */
const SAME_AREA_KM = 30;

interface DirectoryMapProps {
  read: PagedRead<Listing>;
  empty: EmptyStateProps;
}

export function DirectoryMap({ read, empty }: DirectoryMapProps): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useDevice();
  const [pressedId, setPressedId] = useState<string>();
  if (!read.data) {
    return <NotLoaded read={read} />;
  }
  const [nearest] = read.data;
  if (!nearest || !PinMap) {
    return <EmptyState {...empty} />;
  }
  const reachKm = (nearest.distanceKm ?? 0) + SAME_AREA_KM;
  const pinned = read.data.filter(
    ({ distanceKm }) => (distanceKm ?? 0) <= reachKm,
  );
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
        {read.hasMore && pinned.length === read.data.length && (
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
        <ListingCard brief listing={selected} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { position: 'absolute', top: gaps.small, alignSelf: 'center' },
  card: { padding: gaps.small },
});
