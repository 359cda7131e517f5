import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useDistance } from '../../hooks/useDistance';
import { useInstallation } from '../../hooks/useInstallation';
import { useLatest } from '../../hooks/useLatest';
import { useColors } from '../../theme';
import { drawLabels, pinMarker } from './map-labels.web';
import { addOutlines, distanceRings, dot } from './outline-layers.web';

const STREET_ZOOM = 14;
const TOWN_ZOOM = 10;
const SMALLEST_RING_PX = 30;

const NONE = [];

const metresPerPixel = (map) =>
  map.distance(
    map.containerPointToLatLng([0, 0]),
    map.containerPointToLatLng([1, 0]),
  );

function boundsOf(map) {
  const bounds = map.getBounds();
  const [low, high] = [
    bounds.getSouthWest().wrap(),
    bounds.getNorthEast().wrap(),
  ];
  return { south: low.lat, west: low.lng, north: high.lat, east: high.lng };
}

function zoomFor(map, focus) {
  if (focus.km)
    return map.getBoundsZoom(L.latLng(focus).toBounds(2000 * focus.km));
  return focus.wide ? TOWN_ZOOM : STREET_ZOOM;
}

export default function LeafletMap({
  focus,
  onMove,
  onView,
  pins = NONE,
  onPin,
  area,
  home,
  fix,
}) {
  const colors = useColors();
  const { mapTileUrl, mapAttribution, mapFile } = useInstallation();
  const hasStreets = Boolean(mapTileUrl || mapFile);
  const flavor = useTheme().dark ? 'dark' : 'light';
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const latest = useLatest({ onMove, onView, onPin });
  const [towns, setTowns] = useState(NONE);
  const unit = useDistance();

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
      zoomSnap: latest.current.onView ? 0.25 : 1,
      zoomAnimation: false,
      scrollWheelZoom: zoomAround,
      doubleClickZoom: zoomAround,
      touchZoom: zoomAround,
    });
    made.attributionControl.setPrefix(false);
    if (mapTileUrl)
      L.tileLayer(mapTileUrl, { attribution: mapAttribution }).addTo(made);
    made.on('click', ({ latlng }) =>
      latest.current.onMove
        ? made.panTo(latlng, { animate: false })
        : latest.current.onPin?.(null),
    );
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
    if (!map || !mapFile) return undefined;
    const layers = L.layerGroup().addTo(map);
    // Offline there are no streets, and the marks still work.
    import('./street-layer.web').then(
      ({ streetLayer }) => layers.addLayer(streetLayer(mapFile, flavor)),
      () => {},
    );
    return () => void layers.remove();
  }, [flavor, map, mapFile]);

  useEffect(() => {
    if (!map || hasStreets) return undefined;
    const leaving = new AbortController();
    // Offline there are no outlines, and the marks and rings still work.
    addOutlines(map, colors, leaving.signal).then(setTowns, () => {});
    return () => leaving.abort();
  }, [colors, hasStreets, map]);

  useEffect(() => {
    if (!map) return undefined;
    if (focus)
      map.setView(focus, zoomFor(map, focus), {
        animate: false,
      });
    const reportView = (byHand) =>
      latest.current.onView?.(boundsOf(map), { byHand });
    reportView(false);
    // Listening starts after the jump, whose centre is rounded to a pixel.
    const report = (panned) =>
      latest.current.onMove?.({ ...map.getCenter().wrap() }, { panned });
    const listeners = {
      move: () => report(false),
      moveend: () => reportView(true),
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
    const inMiles = unit.km !== 1;
    const scale = L.control.scale({ metric: !inMiles, imperial: inMiles });
    scale.addTo(map);
    return () => void scale.remove();
  }, [map, unit]);

  useEffect(() => {
    if (!map) return undefined;
    const markers = pins.map((pin) =>
      pinMarker(pin, (pressed) => latest.current.onPin(pressed)),
    );
    const layer = L.layerGroup(markers).addTo(map);
    return () => void layer.remove();
  }, [latest, map, pins]);

  useEffect(() => {
    if (!map) return undefined;
    const layer = L.layerGroup().addTo(map);
    const marks = [
      area &&
        !area.metres && {
          text: 'Meetup spot',
          point: area,
          color: colors.warning,
        },
      home && { text: 'Home area', point: home, color: colors.success },
      fix && { text: 'You', point: fix, color: colors.primary },
    ].filter(Boolean);
    const known = fix ?? home;
    const rings =
      known && !hasStreets ? distanceRings(known, colors, unit) : [];
    const color = colors.onSurfaceVariant;
    const townLabels = towns.map(([text, ...point]) => ({
      text,
      point,
      color,
      hasDot: true,
    }));

    function draw() {
      layer.clearLayers();
      const readable = rings.filter(
        ({ radius }) => radius / metresPerPixel(map) > SMALLEST_RING_PX,
      );
      for (const { ring } of readable) ring.addTo(layer);
      for (const mark of marks) dot(mark.point, mark.color, 6).addTo(layer);
      if (area?.metres)
        L.circle(area, {
          radius: area.metres,
          color: colors.primary,
          interactive: false,
        }).addTo(layer);
      drawLabels(
        map,
        layer,
        [
          ...marks,
          ...readable.map((ring) => ({ ...ring, color })),
          ...townLabels,
        ],
        pins,
      );
    }
    map.on('moveend', draw);
    draw();
    return () => void map.off('moveend', draw).removeLayer(layer);
  }, [area, colors, fix, hasStreets, home, map, pins, towns, unit]);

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
