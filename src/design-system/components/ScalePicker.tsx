import { StyleSheet, View } from 'react-native';

import { Selectable } from './Selectable';
import { Text } from './Text';
import { sizes, spacing } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';

interface ScalePickerProps {
  /** Each option is announced as this label and its number, such as "Severity 6". */
  label: string;
  minimum: number;
  maximum: number;
  columnCount: number;
  value: number | undefined;
  getTone: (value: number) => Tone;
  onChange: (value: number) => void;
}

export function ScalePicker(props: ScalePickerProps) {
  const { label, minimum, maximum, columnCount, value, getTone, onChange } = props;
  const options = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View
          key={option}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <Selectable
            aria-label={`${label} ${option}`}
            isSelected={option === value}
            tone={getTone(option)}
            hitSlop={spacing.xs}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <Text
              variant="label"
              color={option === value ? getTone(option) : 'text'}
              scaleLimit="control"
            >
              {option}
            </Text>
          </Selectable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
