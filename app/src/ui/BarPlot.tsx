// The picture of a `BarChart`.
import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { space, typography, useColors, useSeriesColors, useTextScale } from './theme';

const PLOT_HEIGHT = 168;
const WIDEST_BAR = 32;
const GRID_LINES = 3;

export interface BarData {
  /** Each has its name in full, a short one for the axis, and a value for each series. */
  bars: { label: string; tick: string; values: number[] }[];
  /** Puts a value into words. Values are whole numbers, and negative ones hang below the axis. */
  format: (value: number) => string;
  /** A shorter form, for the round values of the grid lines. */
  formatRound?: (value: number) => string;
  /** The larger unit that grid lines are round in, such as 1,024 for megabytes. */
  unit?: number;
}

export function useBarLayout(
  { bars, format, formatRound = format, unit = 1 }: BarData,
  width: number,
) {
  const fontSize = typography.micro.fontSize * useTextScale();
  const widthOf = (words: string[]) => 0.6 * fontSize * Math.max(...words.map((w) => w.length));

  const stacks = bars.map(({ values }) => stack(values));
  const ends = stacks.flat(2);
  const [least, most] = [Math.min(0, ...ends), Math.max(0, ...ends) || unit];
  const step = most >= unit ? unit : 1;
  const scale = scaleLinear([least / step, most / step], [PLOT_HEIGHT, fontSize]).nice(GRID_LINES);
  // A small refund must not claim a whole grid step below the axis.
  scale.domain([least / step, scale.domain()[1]!]);
  const y = (value: number) => scale(value / step);
  const gridValues = new Set(scale.ticks(GRID_LINES).map((tick) => Math.round(tick * step)));
  const grid = [...gridValues].map((value) => ({ y: y(value), label: formatRound(value) }));

  const left = widthOf(grid.map((line) => line.label)) + space.sm;
  const x = scaleBand(bars.keys(), [left, width]);
  const tickWidth = widthOf(bars.map((bar) => bar.tick));
  const barsPerTick = Math.ceil((tickWidth + space.lg) / x.step());

  return {
    width,
    height: PLOT_HEIGHT + fontSize + space.md,
    left,
    fontSize,
    grid,
    slotWidth: x.step(),
    indexAt: (position: number) => Math.floor((position - left) / x.step()),
    columns: bars.map(({ tick }, index) => {
      const centre = x(index)! + x.step() / 2;
      const hasRoom = index % barsPerTick === 0 && centre + tickWidth / 2 <= width;
      const pieces = stacks[index]!.map(([from, to]) => ({ y: y(to), height: y(from) - y(to) }));
      return { centre, pieces, tick: hasRoom ? tick : undefined };
    }),
  };
}

/** Where each value starts and ends: positive ones pile up from zero, and negative ones down. */
function stack(values: number[]): [from: number, to: number][] {
  let [below, above] = [0, 0];
  return values.map((value) => {
    if (value < 0) below += value;
    else above += value;
    return value < 0 ? [below, below - value] : [above - value, above];
  });
}

interface Props {
  layout: ReturnType<typeof useBarLayout>;
  selected: number;
}

export function BarPlot({ layout, selected }: Props) {
  const { width, height, left, fontSize, grid, slotWidth, columns } = layout;
  const colors = useColors();
  const seriesColors = useSeriesColors();
  const barWidth = Math.min(WIDEST_BAR, 0.66 * slotWidth);
  const words = { fontSize, fontFamily: typography.caption.fontFamily, fill: colors.muted };

  return (
    <Svg width={width} height={height}>
      <Rect
        x={left + selected * slotWidth}
        width={slotWidth}
        height={PLOT_HEIGHT}
        rx={space.xs}
        fill={colors.accent}
        opacity={0.16}
      />
      {grid.map(({ y, label }) => (
        <G key={y}>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.line} />
          <Text {...words} x={left - space.sm} y={y + fontSize / 3} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {columns.map(({ centre, pieces, tick }) => (
        <G key={centre}>
          {pieces.map((piece, series) => (
            <Rect
              key={series}
              {...piece}
              x={centre - barWidth / 2}
              width={barWidth}
              rx={1.5}
              fill={seriesColors[series]}
            />
          ))}
          {tick !== undefined && (
            <Text {...words} x={centre} y={height - fontSize / 3} textAnchor="middle">
              {tick}
            </Text>
          )}
        </G>
      ))}
    </Svg>
  );
}
