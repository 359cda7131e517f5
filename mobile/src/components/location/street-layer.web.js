import { leafletLayer } from 'protomaps-leaflet';

/** The operator's own extract, drawn in the browser. */
export const streetLayer = ({ url, maxZoom, attribution }, flavor) =>
  leafletLayer({
    url: new URL(url, location.href).href,
    maxDataZoom: maxZoom,
    attribution,
    flavor,
    lang: navigator.language.split('-')[0],
  });
