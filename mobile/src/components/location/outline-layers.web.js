import L from 'leaflet';

const RINGS_M = [250, 1000, 5000, 25_000];
const MAX_TOWNS = 40;
const LABEL_ROOM = { x: 90, y: 26 };

/** Leaflet reads a string as HTML, so labels are given to it as elements. */
export function label(text, point, color) {
  const html = Object.assign(document.createElement('span'), {
    textContent: text,
  });
  html.style.cssText = `color:${color};font:600 12px -apple-system,Segoe UI,Roboto,sans-serif;white-space:nowrap;position:absolute;transform:translate(-50%,8px)`;
  return L.marker(point, {
    icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  });
}

export const dot = (point, color, radius) =>
  L.circleMarker(point, {
    radius,
    color,
    fillOpacity: 1,
    weight: 0,
    interactive: false,
  });

function drawTowns(map, layer, towns, color) {
  const bounds = map.getBounds();
  const placed = [];
  layer.clearLayers();
  for (const [name, lat, lng] of towns) {
    if (placed.length === MAX_TOWNS) break;
    if (!bounds.contains([lat, lng])) continue;
    const at = map.latLngToLayerPoint([lat, lng]);
    if (
      placed.some(
        ({ x, y }) =>
          Math.abs(x - at.x) < LABEL_ROOM.x &&
          Math.abs(y - at.y) < LABEL_ROOM.y,
      )
    )
      continue;
    placed.push(at);
    layer
      .addLayer(dot([lat, lng], color, 2))
      .addLayer(label(name, [lat, lng], color));
  }
}

/** With no tile server, the map is coasts, borders and town names, which ship with the app. They stay until `signal` aborts. */
export async function addOutlines(map, colors, signal) {
  const { countries, towns } = await (
    await fetch('/outlines.json', { signal })
  ).json();
  const land = L.geoJSON(countries, {
    pane: 'tilePane',
    interactive: false,
    style: {
      color: colors.outline,
      weight: 1,
      fillColor: colors.surface,
      fillOpacity: 1,
    },
  }).addTo(map);
  const names = L.layerGroup([], {
    attribution: 'Natural Earth · GeoNames (CC BY)',
  }).addTo(map);
  const redraw = () => drawTowns(map, names, towns, colors.onSurfaceVariant);
  map.on('moveend', redraw);
  redraw();
  signal.addEventListener('abort', () =>
    map.off('moveend', redraw).removeLayer(land).removeLayer(names),
  );
}

/** Outlines say little at street level, so distances are drawn around a known point. */
export const distanceRings = (centre, colors) =>
  RINGS_M.map((radius) => {
    const ring = L.circle(centre, {
      radius,
      color: colors.onSurfaceVariant,
      opacity: 0.4,
      weight: 1,
      dashArray: '4 6',
      fill: false,
      interactive: false,
    });
    const foot = L.latLng(centre)
      .toBounds(2 * radius)
      .getSouth();
    return {
      radius,
      layer: L.layerGroup([
        ring,
        label(
          radius < 1000 ? `${radius} m` : `${radius / 1000} km`,
          [foot, centre.lng],
          colors.onSurfaceVariant,
        ),
      ]),
    };
  });
