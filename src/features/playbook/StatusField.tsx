import { StyleSheet } from 'react-native';

import type { Trigger } from '@/api';
import { Row, Section, Selectable, sizes, Text } from '@/design-system';
import { STATUS_LABELS, STATUS_TONES } from '@/features/triggers';

type Status = Trigger['status'];

const STATUSES = Object.keys(STATUS_LABELS) as Status[];

const STATUS_HINTS: Record<Status, string> = {
  confirmed: 'It seems to bring on symptoms. Snap Check flags it and meal ideas leave it out.',
  suspected: 'It might bring on symptoms. Snap Check flags it and meal ideas leave it out.',
  tolerated: 'A normal portion seems to be fine for you.',
  untested: "You don't know yet. It stays on your list to test later.",
};

export function StatusField({
  value,
  onChange,
}: {
  value: Status;
  onChange: (status: Status) => void;
}) {
  return (
    <Section title="Status" hint={STATUS_HINTS[value]}>
      <Row isWrapping gap="sm" role="radiogroup" aria-label="Status">
        {STATUSES.map((status) => (
          <Selectable
            key={status}
            tone={STATUS_TONES[status]}
            isSelected={status === value}
            onPress={() => onChange(status)}
            style={styles.option}
          >
            <Text
              variant="label"
              color={status === value ? STATUS_TONES[status] : 'text'}
              scaleLimit="control"
            >
              {STATUS_LABELS[status]}
            </Text>
          </Selectable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Two options fill each row.
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
