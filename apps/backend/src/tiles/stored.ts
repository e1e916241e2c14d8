import { inBatches } from '../database/batches';
import type { Box } from '../roads/tiles/box';
import type { Layer, Layers } from '../roads/tiles/features';
import { featuresOf, type TileSource } from '../roads/tiles/tile';

const READ_AT_A_TIME = 16;

/** The features that touch a box, and some beside it, a few thousand neighbours at a time. */
export async function* batchesIn<L extends Layer>(
  source: TileSource,
  layer: L,
  box: Box,
): AsyncGenerator<Layers[L][]> {
  // Neighbours are stored one after another.
  const ids = (await source.tilesIn(layer, box)).map(({ id }) => id).sort();
  for (const batch of inBatches(ids, READ_AT_A_TIME))
    yield (await source.read(batch)).flatMap(({ data }) => featuresOf<L>(data));
}
