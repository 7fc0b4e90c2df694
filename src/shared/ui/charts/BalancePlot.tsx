import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';

import { type ChartPoint, createChartScale } from '@/shared/domain/figures/chartScale';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import { colors, fonts } from '../theme';
import { VictoryArea, VictoryAxis, VictoryLine, VictoryScatter } from './victory';

export interface ChartSeries {
  label: string;
  color: string;
  /** x is a MonthIndex, y a balance. */
  points: ChartPoint[];
  dashPattern?: string;
  decoration?: 'fill' | 'markers';
}

interface Props {
  series: readonly ChartSeries[];
  width: number;
  height: number;
}

const PADDING = { top: 10, right: 22, bottom: 26, left: 46 };
const MIN_LABEL_SPACING = 56;
const TICK_LABEL_STYLE = { fontFamily: fonts.medium, fontSize: 10, fill: colors.grey, padding: 6 };
const MONTH_AXIS_STYLE = { axis: { stroke: 'none' }, tickLabels: TICK_LABEL_STYLE };
const AMOUNT_AXIS_STYLE = {
  ...MONTH_AXIS_STYLE,
  grid: { stroke: colors.outline, strokeDasharray: '5,6' },
};

// The parts share one Svg and a given domain; VictoryChart would derive that again for each child.
export const BalancePlot = memo(function BalancePlot({ series, width, height }: Props): ReactNode {
  const { formatCompact, formatMonth } = useFormatter();
  const labelCount = (width - PADDING.left - PADDING.right) / MIN_LABEL_SPACING;
  const { domain, monthTicks, amountTicks } = createChartScale(
    series.flatMap(({ points }) => points),
    labelCount,
  );
  const frame = { standalone: false, width, height, domain, padding: PADDING };
  const lines = series.filter(({ points }) => points.length > 1);

  return (
    <Svg aria-hidden width={width} height={height}>
      <VictoryAxis
        {...frame}
        crossAxis={false}
        dependentAxis
        tickValues={amountTicks}
        tickFormat={formatCompact}
        style={AMOUNT_AXIS_STYLE}
      />
      <VictoryAxis
        {...frame}
        tickValues={monthTicks}
        tickFormat={formatMonth}
        style={MONTH_AXIS_STYLE}
      />
      {lines
        .filter(({ decoration }) => decoration === 'fill')
        .map(({ label, points, color }) => (
          <VictoryArea
            key={label}
            {...frame}
            data={points}
            style={{ data: { fill: color, fillOpacity: 0.07, stroke: 'none' } }}
          />
        ))}
      {lines.map(({ label, points, color, dashPattern }) => (
        <VictoryLine
          key={label}
          {...frame}
          data={points}
          style={{ data: { stroke: color, strokeWidth: 2.5, strokeDasharray: dashPattern } }}
        />
      ))}
      {series
        .filter(({ decoration }) => decoration === 'markers')
        .map(({ label, points, color }) => (
          <VictoryScatter
            key={label}
            {...frame}
            data={points}
            size={3.5}
            style={{ data: { fill: color } }}
          />
        ))}
    </Svg>
  );
});
