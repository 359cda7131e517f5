import L from 'leaflet';

export const dot = (point, color, radius) =>
  L.circleMarker(point, {
    radius,
    color,
    fillOpacity: 1,
    weight: 0,
    interactive: false,
  });

const GRID_PX = 128;

const Grid = L.GridLayer.extend({
  createTile() {
    const tile = document.createElement('div');
    tile.style.cssText = `box-sizing:border-box;border:solid ${this.options.colour};border-width:1px 0 0 1px`;
    return tile;
  },
});

/** With no tile server, the map is land, water and a grid, which ship with the app. They stay until `signal` aborts. Gives the towns, largest first. */
export async function addOutlines(map, colors, signal) {
  const layers = L.layerGroup(
    [new Grid({ tileSize: GRID_PX, colour: colors.mapGrid, zIndex: 300 })],
    {
      attribution: 'Natural Earth · GeoNames (CC BY)',
    },
  ).addTo(map);
  signal.addEventListener('abort', () => map.removeLayer(layers));
  const { countries, towns } = await (
    await fetch('/outlines.json', { signal })
  ).json();
  L.geoJSON(countries, {
    pane: 'tilePane',
    interactive: false,
    style: {
      color: colors.outline,
      weight: 1,
      fillColor: colors.land,
      fillOpacity: 1,
    },
  }).addTo(layers);
  return towns;
}

// In each unit's own round figures.
const RINGS = [0.25, 1, 5, 25];

/** Outlines say little at street level, so distances are drawn around a known point. Each has its `radius` in metres, its `ring`, and a label's `text` and `point`. */
export const distanceRings = (centre, colors, unit) =>
  RINGS.map((amount) => {
    const radius = 1000 * amount * unit.km;
    return {
      radius,
      text: `${amount} ${unit.name}`,
      point: [
        L.latLng(centre)
          .toBounds(2 * radius)
          .getSouth(),
        centre.lng,
      ],
      ring: L.circle(centre, {
        radius,
        color: colors.onSurfaceVariant,
        opacity: 0.4,
        weight: 1,
        dashArray: '4 6',
        fill: false,
        interactive: false,
      }),
    };
  });
