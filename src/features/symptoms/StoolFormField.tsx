import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Row, Section, Selectable, spacing, Text, useTheme } from '@/design-system';

import { describeScaleValue, STOOL_FORM_LABELS } from './scales';

function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Paths on a 32 × 24 grid, for forms 1 to 7. */
const DRAWINGS = [
  drawEllipse(8, 9, 2.8) +
    drawEllipse(18, 6, 2.6) +
    drawEllipse(13, 17, 2.8) +
    drawEllipse(24, 14, 3),
  drawEllipse(8, 13, 5) +
    drawEllipse(16, 11, 5.5) +
    drawEllipse(24, 13, 5) +
    drawEllipse(16, 14, 7, 4),
  'M8 7h2l1.2 5L12.5 7h6l1.2 4L21 7h3a5 5 0 0 1 0 10h-7l-1-3.5L15 17H8A5 5 0 0 1 8 7Z',
  'M4 11C9 5 14 7 18 9c2 1 4 0 5.5-2a3.4 3.4 0 0 1 5.3 4.2C24 18 19 17 15 15c-2-1-4-1.5-6 .6A3.4 3.4 0 0 1 4 11Z',
  drawEllipse(9, 7, 5.5, 3) + drawEllipse(23, 10, 5.5, 3) + drawEllipse(14, 17, 6, 3),
  'M4 18l1-6 3 1.5L11 6l4 5 4-4 2 5 5-2-.5 4 2.5 4Z',
  'M16 2c4 5.5 7 9 7 13a7 7 0 0 1-14 0c0-4 3-7.5 7-13Z',
];

interface StoolFormFieldProps {
  value: number | null | undefined;
  error?: string;
  onChange: (stoolForm: number) => void;
}

export function StoolFormField({ value, error, onChange }: StoolFormFieldProps) {
  const { colors } = useTheme();
  return (
    <Section title="Stool form" detail={describeScaleValue(STOOL_FORM_LABELS, value)} error={error}>
      <Row role="radiogroup" aria-label="Stool form" gap="xs">
        {DRAWINGS.map((drawing, index) => {
          const stoolForm = index + 1;
          const isSelected = stoolForm === value;
          return (
            <Selectable
              key={stoolForm}
              aria-label={`Stool form ${stoolForm}, ${STOOL_FORM_LABELS[stoolForm]}`}
              isSelected={isSelected}
              hitSlop={spacing.xxs}
              onPress={() => onChange(stoolForm)}
              style={styles.option}
            >
              <Svg width={32} height={24}>
                <Path d={drawing} fill={isSelected ? colors.action : colors.secondary} />
              </Svg>
              <Text
                variant="captionStrong"
                color={isSelected ? 'selected' : 'secondary'}
                scaleLimit="tile"
              >
                {stoolForm}
              </Text>
            </Selectable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
