import {scaleLinear, type ScaleLinear} from 'd3-scale';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {clampNumber} from '../../models';
import {spacing, typography, useColors} from '../../stylesheets';
import {Caption} from './Text';

const MARGINS = {top: 10, right: 14, bottom: 22, left: 36};
const LABEL_WIDTH = 48;

export interface ChartScales {
  /** Maps a point's index to its x coordinate. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  selectedIndex: number | null;
}

interface ChartProps {
  height: number;
  pointCount: number;
  /** The space before the first and after the last point, in units of one index. */
  xPadding?: number;
  xTicks: {index: number; label: string}[];
  /** Extended to whole tick values. */
  yDomain: [number, number];
  formatYTick(value: number): string;
  /** Shown above the chart until the user touches a point. */
  summary: string;
  textAlternative: string;
  describePoint(index: number): string;
  renderMarks(scales: ChartScales): ReactNode;
}

/** Draws axes and grid for evenly spaced points, and reports the point under the finger. */
export function Chart({
  height,
  pointCount,
  xPadding = 0,
  xTicks,
  yDomain,
  formatYTick,
  summary,
  textAlternative,
  describePoint,
  renderMarks,
}: ChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const right = width - MARGINS.right;
  const xScale = scaleLinear(
    [-xPadding, pointCount - 1 + xPadding],
    [MARGINS.left, right],
  );
  const yScale = scaleLinear(yDomain, [
    height - MARGINS.bottom,
    MARGINS.top,
  ]).nice(2.5);
  const yTicks = yScale.ticks(2.5).filter(Number.isInteger);

  function selectPoint({nativeEvent}: GestureResponderEvent) {
    setSelectedIndex(
      clampNumber(Math.round(xScale.invert(nativeEvent.locationX)), {
        min: 0,
        max: pointCount - 1,
      }),
    );
  }

  return (
    <View style={styles.chart}>
      {selectedIndex === null ? (
        <Caption>{summary}</Caption>
      ) : (
        <Caption variant="captionStrong" color="accent">
          {describePoint(selectedIndex)}
        </Caption>
      )}
      <View
        accessible
        role="img"
        aria-label={textAlternative}
        style={{height}}
        // A hidden screen reports width 0, which would redraw the chart at every tab switch.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        onResponderTerminate={() => setSelectedIndex(null)}>
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={height}>
              {yTicks.map(value => (
                <Line
                  key={value}
                  x1={MARGINS.left}
                  x2={right}
                  y1={yScale(value)}
                  y2={yScale(value)}
                  stroke={colors.divider}
                />
              ))}
              {renderMarks({xScale, yScale, selectedIndex})}
            </Svg>
            {yTicks.map(value => (
              <Caption
                key={value}
                variant="footnote"
                allowFontScaling={false}
                style={[styles.yLabel, {top: yScale(value)}]}>
                {formatYTick(value)}
              </Caption>
            ))}
            {xTicks.map(({index, label}) => (
              <Caption
                key={index}
                variant="footnote"
                allowFontScaling={false}
                isCentered
                style={[styles.xLabel, {left: xScale(index)}]}>
                {label}
              </Caption>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs},
  drawing: {pointerEvents: 'none'},
  yLabel: {
    position: 'absolute',
    width: MARGINS.left - spacing.sm,
    marginTop: -typography.footnote.lineHeight / 2,
    textAlign: 'right',
  },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
