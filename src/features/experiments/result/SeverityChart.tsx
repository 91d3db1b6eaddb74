import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { ExperimentDay } from '@/api';
import { Column, Divider, radius, Row, spacing, Text, useTheme } from '@/design-system';
import { getSeverityTone } from '@/features/symptoms';

import { DAY_COUNT, DAY_INDEXES, type Phase, PHASE_RANGES } from '../schedule';

const PLOT_HEIGHT = 104;
const TOP_LABEL_HEIGHT = 24;
const BAR_GAP = spacing.sm;
// A lower maximum would make a mild week look severe.
const MIN_AXIS_MAXIMUM = 6;

const PHASE_AXIS_LABELS: Record<Phase, string> = {
  eliminate: 'Without',
  reintroduce: 'With',
  observe: 'Watch',
};

export function SeverityChart({ checkIns }: { checkIns: ExperimentDay[] }) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const barWidth = Math.max(0, (width + BAR_GAP) / DAY_COUNT - BAR_GAP);
  const severities = DAY_INDEXES.map(
    (dayIndex) => checkIns.find((day) => day.dayIndex === dayIndex)?.severity,
  );
  const bars = severities.map((severity) => ({
    value: severity ?? 0,
    frontColor: severity === undefined ? colors.track : tones[getSeverityTone(severity)].graphic,
    topLabelComponent: () => (
      <Text
        variant="captionStrong"
        color={severity === undefined ? 'secondary' : 'text'}
        scaleLimit="tile"
      >
        {severity ?? '–'}
      </Text>
    ),
  }));
  const description = severities
    .map((severity, index) => `day ${index + 1}: ${severity ?? 'no check-in'}`)
    .join(', ');

  return (
    <Column
      accessible
      role="img"
      aria-label={`Daily severity out of 10, ${description}`}
      gap="xs"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height: PLOT_HEIGHT + TOP_LABEL_HEIGHT }}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={PLOT_HEIGHT}
            yAxisExtraHeight={TOP_LABEL_HEIGHT}
            maxValue={Math.max(MIN_AXIS_MAXIMUM, ...bars.map((bar) => bar.value))}
            minHeight={spacing.xs}
            barWidth={barWidth}
            barBorderRadius={radius.small}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideRules
            hideYAxisText
            disablePress
            disableScroll
          />
        )}
      </View>
      <Row gap="sm">
        {DAY_INDEXES.map((dayIndex) => (
          <Text
            key={dayIndex}
            isFlexible
            variant="caption"
            color="secondary"
            align="center"
            scaleLimit="tile"
          >
            {dayIndex}
          </Text>
        ))}
      </Row>
      <Row gap="sm">
        {PHASE_RANGES.map(({ phase, firstDay, lastDay }) => (
          <Column
            key={phase}
            gap="xs"
            style={{ width: barWidth + (lastDay - firstDay) * (barWidth + BAR_GAP) }}
          >
            <Divider />
            <Text variant="caption" color="secondary" align="center" scaleLimit="tile">
              {PHASE_AXIS_LABELS[phase]}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
