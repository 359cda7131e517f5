import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useLatest } from '../../hooks/useLatest';
import { selectInstallation } from '../../store/device';
import { useColors } from '../../theme';
import { addOutlines, distanceRings, dot, label } from './outline-layers.web';

const STREET_ZOOM = 14;
const TOWN_ZOOM = 10;
const SMALLEST_RING_PX = 30;

function showReadableRings(map, group, rings) {
  const metresPerPixel = map.distance(
    map.containerPointToLatLng([0, 0]),
    map.containerPointToLatLng([1, 0]),
  );
  for (const { radius, layer } of rings) {
    if (radius / metresPerPixel > SMALLEST_RING_PX) group.addLayer(layer);
    else group.removeLayer(layer);
  }
}

export default function LeafletMap({ focus, onMove, area, home, fix }) {
  const colors = useColors();
  const { mapTileUrl, mapAttribution } = useSelector(selectInstallation);
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const latest = useLatest({ onMove });

  useEffect(() => {
    // Zooming must leave the pin where it is.
    const zoomAround = latest.current.onMove ? 'center' : true;
    const made = L.map(element.current, {
      center: [25, 0],
      zoom: 2,
      minZoom: 2,
      maxZoom: 18,
      maxBounds: [
        [-90, -190],
        [90, 190],
      ],
      zoomAnimation: false,
      scrollWheelZoom: zoomAround,
      doubleClickZoom: zoomAround,
      touchZoom: zoomAround,
    });
    made.attributionControl.setPrefix(false);
    L.control.scale({ imperial: false }).addTo(made);
    if (mapTileUrl)
      L.tileLayer(mapTileUrl, { attribution: mapAttribution }).addTo(made);
    made.on('click', ({ latlng }) => made.panTo(latlng, { animate: false }));
    // Leaflet notices only when the whole window changes size.
    const resizes = new ResizeObserver(() => made.invalidateSize());
    resizes.observe(element.current);
    setMap(made);
    return () => {
      resizes.disconnect();
      made.stop().remove();
    };
  }, [latest, mapAttribution, mapTileUrl]);

  useEffect(() => {
    if (!map || mapTileUrl) return undefined;
    const leaving = new AbortController();
    // Offline there are no outlines, and the marks and rings still work.
    addOutlines(map, colors, leaving.signal).catch(() => {});
    return () => leaving.abort();
  }, [colors, map, mapTileUrl]);

  useEffect(() => {
    if (!map) return undefined;
    if (focus)
      map.setView(focus, focus.wide ? TOWN_ZOOM : STREET_ZOOM, {
        animate: false,
      });
    // Listening starts after the jump, whose centre is rounded to a pixel.
    const report = (panned) =>
      latest.current.onMove?.({ ...map.getCenter().wrap() }, { panned });
    const listeners = {
      move: () => report(false),
      dragend: () => report(true),
      click: () => report(true),
      keydown: ({ originalEvent }) =>
        originalEvent.key.startsWith('Arrow') && report(true),
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [focus, latest, map]);

  useEffect(() => {
    if (!map) return undefined;
    const marks = L.layerGroup().addTo(map);
    const mark = (point, text, color) =>
      marks.addLayer(dot(point, color, 6)).addLayer(label(text, point, color));
    if (home) mark(home, 'Home area', colors.success);
    if (fix && !(home && map.distance(home, fix) < 200))
      mark(fix, 'You', colors.primary);
    if (area?.metres)
      L.circle(area, {
        radius: area.metres,
        color: colors.primary,
        interactive: false,
      }).addTo(marks);
    else if (area) mark(area, 'Meetup spot', colors.warning);

    const known = fix ?? home;
    const rings = known && !mapTileUrl ? distanceRings(known, colors) : [];
    const showRings = () => showReadableRings(map, marks, rings);
    map.on('zoomend', showRings);
    showRings();
    return () => void map.off('zoomend', showRings).removeLayer(marks);
  }, [area, colors, fix, home, map, mapTileUrl]);

  return (
    <div
      ref={element}
      role="application"
      aria-label="Map. The arrow keys move it."
      style={mapCss(colors)}
    />
  );
}

const mapCss = (colors) => ({
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: colors.water,
});
