import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { splitIntoChunks, type Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useContentWidth } from '@app/hooks/useContentWidth';

import { useTagPhotos } from '../hooks/useTagPhotos';
import { PhotoTile } from './PhotoTile';

const TILE_GAP = 10;
const MIN_COLUMN_WIDTH = 105;
const MIN_COLUMN_COUNT = 2;

interface Props {
  tag: Tag;
  header: ReactNode;
}

export function PhotoGrid({ tag, header }: Props) {
  const navigation = useAppNavigation();
  const { query, photos } = useTagPhotos(tag.id);
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth() - TILE_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const tileSize = rowWidth / columnCount - TILE_GAP;
  const canAddPhoto = !tag.removedAt;

  return (
    <PagedList
      query={query}
      items={splitIntoChunks(photos, columnCount)}
      getKey={row => row.map(({ id }) => id).join()}
      renderRow={row => (
        <View style={styles.row}>
          {row.map(photo => (
            <PhotoTile
              key={photo.id}
              tagId={tag.id}
              photo={photo}
              size={tileSize}
            />
          ))}
        </View>
      )}
      header={
        <>
          {header}
          {canAddPhoto && (
            <ActionButton
              variant="tonal"
              icon="camera-plus-outline"
              label="Add photo"
              onPress={() => navigation.navigate('AddPhoto', { tagId: tag.id })}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="image-multiple-outline"
          title="No photos"
          message={
            canAddPhoto
              ? 'Add one to record damage, or how the goods were loaded.'
              : undefined
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, padding: TILE_GAP },
});
