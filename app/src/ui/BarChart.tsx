import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { BarPlot, useBarLayout, type BarData } from './BarPlot';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useSeriesColors, useTextScale } from './theme';

const LEGEND_COLUMN = 208;

interface Props extends BarData {
  /** What the chart shows, for screen readers. */
  label: string;
  /** The names of each bar's values, from the bottom of the stack. At most six. */
  series: string[];
  /** The index of the bar whose figures are spelled out. */
  selected: number;
  onSelect: (index: number) => void;
  /** For a choice that the pointer must be able to leave behind, on its way to a button. */
  ignoresHover?: boolean;
}

/**
 * Stacked bars. They are too thin to be targets, so the whole chart is one slider, moved by a
 * touch, a hover, the arrow keys or a screen reader's swipe.
 */
export function BarChart({ label, series, selected, onSelect, ignoresHover, ...data }: Props) {
  const { bars, format } = data;
  const colors = useSeriesColors();
  const [width, setWidth] = useState(0);
  const layout = useBarLayout(data, width);
  const inColumn = { width: LEGEND_COLUMN * useTextScale(), flexGrow: 1 };
  const bar = bars[selected];
  const figures = series.map((name, index) => `${name} ${format(bar?.values[index] ?? 0)}`);

  function select(wanted: number) {
    const index = Math.max(0, Math.min(bars.length - 1, wanted));
    if (index !== selected) onSelect(index);
  }
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    select(layout.indexAt(nativeEvent.locationX));
  const stepOfKey: Record<string, number> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    Home: -bars.length,
    End: bars.length,
  };
  const keyboard = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const step = stepOfKey[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      select(selected + step);
    },
  };

  return (
    <Stack gap="md">
      <Stack>
        <Text variant="strong">{bar?.label}</Text>
        <Stack row wrap style={styles.legend}>
          {figures.map((figure, index) => (
            <Stack
              key={series[index]}
              row
              gap="sm"
              style={[styles.entry, series.length > 2 && inColumn]}
            >
              <View style={[styles.swatch, { backgroundColor: colors[index] }]} />
              <Text variant="caption">{keepMinus(figure)}</Text>
            </Stack>
          ))}
        </Stack>
      </Stack>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={bars.length}
        aria-valuenow={selected + 1}
        aria-valuetext={[bar?.label, ...figures].join(', ')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        {...keyboard}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onPointerMove={({ nativeEvent }) =>
          ignoresHover || select(layout.indexAt(nativeEvent.offsetX))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.slider, { height: layout.height }]}
      >
        <View aria-hidden style={styles.plot}>
          {width > 0 && <BarPlot layout={layout} selected={selected} />}
        </View>
      </View>
    </Stack>
  );
}

/** A word joiner, so that a line never breaks between a minus and its amount. */
const keepMinus = (text: string) => text.replaceAll(' -', ' -\u2060');

const styles = StyleSheet.create({
  legend: { columnGap: space.lg },
  entry: { maxWidth: '100%' },
  swatch: { width: space.md, height: space.md, borderRadius: radius.pill },
  slider: { borderRadius: radius.section, outlineOffset: space.xs },
  // Without pointer events of its own, every position is measured from the slider's corner.
  plot: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
