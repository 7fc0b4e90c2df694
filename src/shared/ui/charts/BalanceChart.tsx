import { type ReactNode, startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Caption } from '../components/AppText';
import { Row, WrapRow } from '../components/Layout';
import { spacing } from '../theme';
import { BalancePlot, type ChartSeries } from './BalancePlot';

interface Props {
  series: readonly ChartSeries[];
  /** The chart in words, for screen readers. */
  summary: string;
}

const CHART_HEIGHT = 196;

export function BalanceChart({ series, summary }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={summary}
        // A transition lets the rest of the screen show and respond before the plot is drawn.
        onLayout={({ nativeEvent: { layout } }) =>
          startTransition(() => setWidth((previous) => layout.width || previous))
        }
        style={styles.plot}
      >
        {width > 0 && <BalancePlot series={series} width={width} height={CHART_HEIGHT} />}
      </View>
      <WrapRow style={styles.legend}>
        {series.map(({ label, color, dashPattern, decoration }) => (
          <Row key={label} gap="xs">
            <Svg aria-hidden width={24} height={8}>
              <Line
                x1={0}
                y1={4}
                x2={24}
                y2={4}
                stroke={color}
                strokeWidth={3}
                strokeDasharray={dashPattern}
              />
              {decoration === 'markers' && <Circle cx={12} cy={4} r={4} fill={color} />}
            </Svg>
            <Caption>{label}</Caption>
          </Row>
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  legend: { columnGap: spacing.lg },
});
