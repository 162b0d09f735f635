'use dom';
// Part of the page on the web, and a web view on a phone, so its props are JSON and callbacks.
import type { Position } from '@telecom/contract/features/coverage/rules';
import { IS_DOM, type DOMProps } from 'expo/dom';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadFonts } from '../../../device/fonts';
import { IconButton } from '../../../ui/Button';
import { radius, space, useColors } from '../../../ui/theme';
import type { Spot } from '../spot';
import { createMap } from './create-map';
import { loadMapLibre, type MapLibre } from './load-maplibre';
import { mapStyle, type Layer } from './style';

const TOWN_ZOOM = 9.5;

interface Props {
  origin: string;
  layer: Layer;
  spot: Spot | null;
  words: { map: string; zoomIn: string; zoomOut: string };
  onTap: (position: Position) => void;
  onStatus: (status: 'drawn' | 'failed') => void;
  dom?: DOMProps;
}

if (IS_DOM) void loadFonts();

export default function CoverageMap(props: Props) {
  const [library, setLibrary] = useState<MapLibre>();
  const onStatus = useEffectEvent(props.onStatus);
  useEffect(() => {
    loadMapLibre(props.origin).then(setLibrary, () => onStatus('failed'));
  }, [props.origin]);

  return library ? <DrawnMap {...props} library={library} /> : null;
}

function DrawnMap(props: Props & { library: MapLibre }) {
  const { library, origin, layer, spot, words } = props;
  const colors = useColors();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibreMap>(undefined);
  const onTap = useEffectEvent(props.onTap);
  const onStatus = useEffectEvent(props.onStatus);
  const open = useEffectEvent(() => createMap(library, container.current!, words.map));

  useEffect(() => {
    try {
      map.current = open();
    } catch {
      onStatus('failed');
      return undefined;
    }
    map.current.on('click', ({ lngLat: { lat, lng } }) => onTap({ lat, lng }));
    map.current.on('load', () => onStatus('drawn'));
    // A tile that fails is asked for again when the map next moves there.
    map.current.on('error', (event) => 'tile' in event || onStatus('failed'));
    return () => map.current?.remove();
  }, []);

  useEffect(() => {
    map.current?.setStyle(mapStyle(origin, layer, spot));
  }, [origin, layer, spot]);

  // A web view gets new objects with every change of any prop, so this depends on the numbers.
  const { lat, lng } = spot && spot.from !== 'map' ? spot : {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      map.current?.flyTo({ center: { lat, lng }, zoom: TOWN_ZOOM, duration: 900 });
    }
  }, [lat, lng]);

  return (
    <div style={fill}>
      <div ref={container} style={fill} />
      <View style={[styles.zoom, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <IconButton label={words.zoomIn} icon={Plus} onPress={() => map.current?.zoomIn()} />
        <IconButton label={words.zoomOut} icon={Minus} onPress={() => map.current?.zoomOut()} />
      </View>
    </div>
  );
}

const fill = { position: 'absolute', inset: 0 } as const;

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
