import L from 'leaflet';
import { dot } from './outline-layers.web';

const MOST_LABELS = 40;
const FONT = '-apple-system,Segoe UI,Roboto,sans-serif';
// Generous, so that nothing need be measured.
const LETTER_PX = 7.5;

/** Leaflet reads a string as HTML, so texts are given to it as elements. */
function textMarker(point, text, css, options) {
  const html = Object.assign(document.createElement('span'), {
    textContent: text,
  });
  html.style.cssText = `white-space:nowrap;position:absolute;${css}`;
  const size = options.interactive === false ? [0, 0] : [44, 44];
  return L.marker(point, {
    icon: L.divIcon({ html, className: '', iconSize: size }),
    ...options,
  });
}

function boxAt(map, point, text, [above, below]) {
  const { x, y } = map.latLngToContainerPoint(point);
  const half = (text.length * LETTER_PX) / 2 + 12;
  return L.bounds([x - half, y - above], [x + half, y + below]);
}

/** Draws each of `labels` that is in view, unless it would touch an earlier one or one of the `pins`. */
export function drawLabels(map, layer, labels, pins) {
  const bounds = map.getBounds();
  const taken = pins.map((pin) => boxAt(map, pin, pin.text, [20, 20]));
  const most = taken.length + MOST_LABELS;
  for (const { text, point, color, hasDot } of labels) {
    if (taken.length === most) break;
    if (!bounds.contains(point)) continue;
    const box = boxAt(map, point, text, [4, 28]);
    if (taken.some((other) => other.overlaps(box))) continue;
    taken.push(box);
    if (hasDot) dot(point, color, 2).addTo(layer);
    textMarker(
      point,
      text,
      `color:${color};font:600 12px ${FONT};transform:translate(-50%,8px)`,
      {
        interactive: false,
        keyboard: false,
      },
    ).addTo(layer);
  }
}

/** A button that the keyboard reaches too. */
export function pinMarker(pin, onPress) {
  const { text, name, fill, ink, edge } = pin;
  const marker = textMarker(
    pin,
    text,
    `top:50%;left:50%;transform:translate(-50%,-50%);box-sizing:border-box;min-width:32px;padding:6px 9px;text-align:center;border-radius:16px;border:1px solid ${edge};background:${fill};color:${ink};font:700 13px/18px ${FONT}`,
    { riseOnHover: true },
  );
  return marker
    .on('add', () => marker.getElement().setAttribute('aria-label', name))
    .on('click', () => onPress(pin))
    .on(
      'keydown',
      ({ originalEvent }) =>
        ['Enter', ' '].includes(originalEvent.key) && onPress(pin),
    );
}
