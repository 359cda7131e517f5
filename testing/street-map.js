import { gzipSync } from 'node:zlib';
import vtpbf from 'vt-pbf';

const HEADER_BYTES = 127;
const MAX_ZOOM = 15;
const [GZIP, VECTOR_TILES] = [2, 1];
const [LINE, POLYGON] = [2, 3];

const varint = (number) =>
  number < 128
    ? [number]
    : [(number % 128) + 128, ...varint(Math.floor(number / 128))];

const layer = (type, tags, ...shapes) => ({
  features: shapes.map((points) => ({ type, tags, geometry: [points] })),
});

const TILE = {
  earth: layer(POLYGON, { kind: 'earth' }, [
    [0, 0],
    [4096, 0],
    [4096, 4096],
    [0, 4096],
    [0, 0],
  ]),
  roads: layer(
    LINE,
    { kind: 'highway' },
    ...[1024, 3072].map((x) => [
      [x, 0],
      [x, 4096],
    ]),
  ),
};

/** A PMTiles file of a sample world, whose every tile is land with two roads. It is drawn as four, each with a road down its middle. */
export function streetMap({
  tileType = VECTOR_TILES,
  kindField = 'kind',
} = {}) {
  const tile = gzipSync(vtpbf.fromGeojsonVt(TILE, { version: 2 }));
  const tiles = (4 ** (MAX_ZOOM + 1) - 1) / 3;
  const directory = gzipSync(
    Buffer.from([1, 0, tiles, tile.length, 1].flatMap(varint)),
  );
  const metadata = gzipSync(
    JSON.stringify({
      attribution: 'Sample streets',
      vector_layers: Object.keys(TILE).map((id) => ({
        id,
        fields: { [kindField]: 'String' },
      })),
    }),
  );
  const parts = [directory, metadata, Buffer.alloc(0), tile];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  parts.forEach(({ length }, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * index);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * index);
    offset += length;
  });
  header.set([1, GZIP, GZIP, tileType, 0, MAX_ZOOM], 96);
  return Buffer.concat([header, ...parts]);
}
