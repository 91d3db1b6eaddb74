import { View } from 'react-native';

import {
  Column,
  createStyles,
  radius,
  Row,
  spacing,
  Text,
  type Tone,
  useTheme,
} from '@/design-system';
import { formatDate } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

import { getDayOfMonth } from './period';
import type { DaySummary, PeriodSummary } from './statistics';

const PLOT_HEIGHT = 100;
const BAR_WIDTH = '72%';
const AXIS_LABEL_WIDTH = 24;

export interface DailySeries {
  title: string;
  maxValue: number;
  gridValues: number[];
  /** Returns 0 if the day is known to have no occurrence, and null if it is unknown. */
  getValue: (day: DaySummary) => number | null;
  getTone: (value: number) => Tone;
  describeValue: (day: DaySummary) => string;
}

/** Replaces the bar of a value of 0. */
export function ZeroMarker() {
  return <View style={useStyles().zeroMarker} />;
}

/** Replaces the bar of an unknown value. */
export function UnknownMarker() {
  return <View style={useStyles().unknownMarker} />;
}

function getPlotOffset(series: DailySeries, value: number): number {
  return (value / series.maxValue) * PLOT_HEIGHT;
}

function Bar({ day, series, isWide }: { day: DaySummary; series: DailySeries; isWide: boolean }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const value = series.getValue(day);
  if (value === null) return <UnknownMarker />;
  if (value === 0) return <ZeroMarker />;
  const backgroundColor = tones[series.getTone(value)].graphic;
  return (
    <>
      {isWide && (
        <Text variant="captionStrong" scaleLimit="tile">
          {value}
        </Text>
      )}
      <View style={[styles.bar, { height: getPlotOffset(series, value), backgroundColor }]} />
    </>
  );
}

function GridLines({ series }: { series: DailySeries }) {
  const styles = useStyles();
  return series.gridValues.map((value) => (
    <View key={value} style={[styles.gridLine, { bottom: getPlotOffset(series, value) }]}>
      <Text variant="axis" color="secondary" scaleLimit="tile">
        {value}
      </Text>
    </View>
  ));
}

/** A month labels every seventh day. */
function getAxisLabel(date: LocalDate, isWeek: boolean): string {
  if (isWeek) return formatDate(date, 'weekdayInitial');
  return getDayOfMonth(date) % 7 === 1 ? String(getDayOfMonth(date)) : '';
}

interface DailyChartProps {
  summary: PeriodSummary;
  series: DailySeries;
  today: LocalDate;
}

/** One bar a day. A week prints each value, and a month has grid lines instead. */
export function DailyChart({ summary: { period, days }, series, today }: DailyChartProps) {
  const styles = useStyles();
  const isWeek = period.unit === 'week';
  // After a flight west, a log can be dated later than `today`.
  const isPlotted = (day: DaySummary) => day.date <= today || day.isLogged;
  const textAlternative = days
    .filter(isPlotted)
    .map(
      (day) => `${formatDate(day.date, isWeek ? 'weekday' : 'long')}: ${series.describeValue(day)}`,
    );
  return (
    <Column
      accessible
      role="img"
      aria-label={[series.title, ...textAlternative].join('. ')}
      gap="xs"
    >
      <Row align="flex-end" style={[styles.plot, !isWeek && styles.axisInset]}>
        {!isWeek && <GridLines series={series} />}
        {days.map((day) => (
          <Column key={day.date} isFlexible align="center">
            {isPlotted(day) && <Bar day={day} series={series} isWide={isWeek} />}
          </Column>
        ))}
      </Row>
      <Row style={!isWeek && styles.axisInset}>
        {days.map(({ date }) => (
          <Column key={date} isFlexible align="center">
            <Text
              variant="axis"
              color="secondary"
              align="center"
              scaleLimit="tile"
              style={styles.axisLabel}
            >
              {getAxisLabel(date, isWeek)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  plot: { height: PLOT_HEIGHT + spacing.xl },
  axisInset: { paddingLeft: spacing.lg },
  axisLabel: { width: AXIS_LABEL_WIDTH },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.small },
  zeroMarker: {
    width: BAR_WIDTH,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: tones.low.graphic,
  },
  unknownMarker: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: tones.unknown.graphic,
  },
}));
