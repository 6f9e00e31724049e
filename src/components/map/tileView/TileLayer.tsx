import { groupBy } from 'es-toolkit';
import { memo, useEffect, useState, type PropsWithChildren } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { TileSource } from '../../../device/mapView';
import {
  getTileKey,
  listTiles,
  TILE_SIZE,
  type Tile,
  type TileRange,
} from '../../../models/tile';
import { getWorldScale } from '../../../models/viewport';
import { getTranslation, type Pose } from './pose';

// Native layout uses 32-bit floats, so tiles are positioned from the corner of a nearby block.
const BLOCK_SIZE_TILES = 64;
// Hides the hairline between tiles at fractional scales.
const TILE_OVERLAP_PIXELS = 0.5;

interface TileLayerProps {
  range: TileRange;
  pose: SharedValue<Pose>;
  tileSource: TileSource;
}

function getBlockOrigin({ z, x, y }: Tile): Tile {
  return { z, x: x - (x % BLOCK_SIZE_TILES), y: y - (y % BLOCK_SIZE_TILES) };
}

function TileImage({ z, x, y, tileSource }: Tile & { tileSource: TileSource }) {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    tileSource.loadTileUri({ z, x, y }, controller.signal).then(loadedUri => {
      if (!controller.signal.aborted) {
        setUri(loadedUri);
      }
    });
    return () => controller.abort();
  }, [tileSource, z, x, y]);
  const position = {
    left: (x % BLOCK_SIZE_TILES) * TILE_SIZE,
    top: (y % BLOCK_SIZE_TILES) * TILE_SIZE,
  };
  return uri ? (
    <Image source={{ uri }} fadeDuration={0} style={[styles.tile, position]} />
  ) : null;
}

const MemoizedTileImage = memo(TileImage);

function TileBlock({
  origin,
  pose,
  children,
}: PropsWithChildren<{ origin: Tile; pose: SharedValue<Pose> }>) {
  const { z } = origin;
  const worldX = (origin.x * TILE_SIZE) / getWorldScale(z);
  const worldY = (origin.y * TILE_SIZE) / getWorldScale(z);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      ...getTranslation(pose.get(), worldX, worldY),
      { scale: 2 ** (pose.get().zoom - z) },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.block, transformStyle]}>
      {children}
    </Animated.View>
  );
}

/** The tiles of one zoom level. A gesture changes one transform per block, usually one in all. */
export function TileLayer({ range, pose, tileSource }: TileLayerProps) {
  const blocks = groupBy(listTiles([range]), tile =>
    getTileKey(getBlockOrigin(tile)),
  );
  return Object.entries(blocks).map(([key, tiles]) => (
    <TileBlock key={key} origin={getBlockOrigin(tiles[0]!)} pose={pose}>
      {tiles.map(tile => (
        <MemoizedTileImage
          key={getTileKey(tile)}
          {...tile}
          tileSource={tileSource}
        />
      ))}
    </TileBlock>
  ));
}

const styles = StyleSheet.create({
  // The origin of the transform is the center of the view.
  block: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: TILE_SIZE,
    height: TILE_SIZE,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  tile: {
    position: 'absolute',
    width: TILE_SIZE + TILE_OVERLAP_PIXELS,
    height: TILE_SIZE + TILE_OVERLAP_PIXELS,
  },
});
