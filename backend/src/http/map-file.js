import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { PMTiles, TileType } from 'pmtiles';
import { OperatorError } from '../common/operator-error.js';

export const MAP_FILE = Symbol('map file');

const URL_PATH = '/map.pmtiles';
const USUAL_CREDIT = '© OpenStreetMap contributors';

async function describe(file) {
  const { size } = await file.stat();
  const archive = new PMTiles({
    getKey: () => URL_PATH,
    async getBytes(position, length) {
      const bytes = new Uint8Array(Math.min(length, size));
      await file.read(bytes, { position });
      return { data: bytes.buffer };
    },
  });
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt)
    throw new Error('It holds pictures, not vector tiles');
  if (header.tileDataOffset + header.tileDataLength > size)
    throw new Error('It is cut short');
  const { attribution, vector_layers: layers } = await archive.getMetadata();
  // Older versions name this field otherwise, and would be drawn without streets.
  if (!layers?.some(({ id, fields }) => id === 'roads' && fields?.kind))
    throw new Error('It is not cut from version 4 of the Protomaps basemap');
  return { maxZoom: header.maxZoom, attribution };
}

/** The operator's PMTiles extract, if they have one: its `path`, and what is `shown` to the app. */
export async function openMapFile({ mapFile, mapAttribution }) {
  if (!mapFile) return null;
  let file;
  try {
    file = await open(mapFile);
    const { maxZoom, attribution } = await describe(file);
    return {
      path: resolve(mapFile),
      shown: {
        url: URL_PATH,
        maxZoom,
        attribution: mapAttribution ?? attribution ?? USUAL_CREDIT,
      },
    };
  } catch (error) {
    throw new OperatorError(
      `MAP_FILE cannot be read as a PMTiles street map. ${error.message}.`,
    );
  } finally {
    await file?.close();
  }
}

/** The map reads it in ranges. */
export const serveMapFile = (app, { path }) =>
  app.use(URL_PATH, (request, response) =>
    response.sendFile(path, { dotfiles: 'allow' }),
  );
