import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSignificant } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';

const VALUE_AXIS_WIDTH = 42;
const LABEL_HEIGHT = 16;
const TOP_MARGIN = 20;
const BOTTOM_MARGIN = 22;

export const PLOT_AREA_OFFSET = { left: VALUE_AXIS_WIDTH, top: TOP_MARGIN };

/** Returns the size of the plot area inside a ChartFrame of the given size. */
export function getPlotArea({ width, height }) {
  return { width: width - VALUE_AXIS_WIDTH, height: height - TOP_MARGIN - BOTTOM_MARGIN };
}

const AxisLabel = memo(function AxisLabel({ text, tone = 'secondary' }) {
  return (
    <AppText
      variant="caption"
      tone={tone}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.label}
    >
      {text}
    </AppText>
  );
});

/** Places value labels to the left of a plot area and `timeLabels` evenly below it. */
export function ChartFrame({ area, ticks, tone, timeLabels, children }) {
  return (
    <View style={styles.frame}>
      <View style={[styles.valueAxis, { height: area.height + LABEL_HEIGHT }]}>
        {ticks.map((tick, index) => (
          <AxisLabel key={index} text={formatSignificant(tick)} tone={tone} />
        ))}
      </View>
      <View>
        {children}
        <Row isSpread gap={0} style={styles.timeAxis}>
          {timeLabels.map((text, index) => (
            <AxisLabel key={index} text={text} />
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', paddingTop: TOP_MARGIN },
  valueAxis: {
    width: VALUE_AXIS_WIDTH + 10,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -LABEL_HEIGHT / 2,
    marginLeft: -10,
    paddingRight: 6,
  },
  timeAxis: { height: BOTTOM_MARGIN, alignItems: 'flex-end' },
  label: { lineHeight: LABEL_HEIGHT },
});
