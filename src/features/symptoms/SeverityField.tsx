import { type Field, ScalePicker, Section } from '@/design-system';

import { describeScaleValue, getSeverityTone, SEVERITY_LABELS } from './scales';

interface SeverityFieldProps extends Field<number | undefined> {
  title: string;
  /** A flare starts at 1, and a check-in at 0. */
  minimum: 0 | 1;
}

export function SeverityField({ title, minimum, value, error, onChange }: SeverityFieldProps) {
  const emptyDetail = minimum === 0 ? '0 is no symptoms' : undefined;
  return (
    <Section
      title={title}
      detail={describeScaleValue(SEVERITY_LABELS, value) ?? emptyDetail}
      detailColor={value === undefined ? 'secondary' : getSeverityTone(value)}
      error={error}
    >
      <ScalePicker
        label="Severity"
        minimum={minimum}
        maximum={10}
        columnCount={minimum === 0 ? 6 : 5}
        value={value}
        getTone={getSeverityTone}
        onChange={onChange}
      />
    </Section>
  );
}
