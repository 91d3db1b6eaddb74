import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Meal } from '@/api';
import {
  Artwork,
  Badge,
  capitalizeText,
  Column,
  createStyles,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { getMealArtwork, useCatalog } from '@/features/foods';
import { STOOL_FORM_LABELS, STRESS_LABELS, SYMPTOM_LABELS } from '@/features/symptoms';
import { useIsOnline, useSyncState } from '@/sync';
import { formatTime } from '@/time/format';

import { LOG_KINDS, type LogEntry } from './logEntries';
import { useDeleteLog } from './useLogMutations';

function describeEntry({ collection, record }: LogEntry): {
  title: string;
  details: (string | null | undefined)[];
} {
  switch (collection) {
    case 'meals': {
      const ingredients = record.ingredients.join(', ');
      const isNameRepeated = ingredients.toLowerCase() === record.name.toLowerCase();
      return { title: record.name, details: isNameRepeated ? [] : [capitalizeText(ingredients)] };
    }
    case 'flares': {
      const symptoms = record.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ');
      const stoolForm = record.stoolForm ? STOOL_FORM_LABELS[record.stoolForm] : null;
      return {
        title: `Flare · ${record.severity} of 10`,
        details: [capitalizeText(symptoms.toLowerCase()), stoolForm, record.note],
      };
    }
    case 'stress-entries':
      return {
        title: `Stress · ${record.level} of 5`,
        details: [STRESS_LABELS[record.level], record.note],
      };
  }
}

function SyncBadge({ recordId }: { recordId: string }) {
  const isOnline = useIsOnline();
  const hasError = useSyncState((state) => state.hasError);
  const items = useSyncState((state) => state.queueItems).filter(
    (item) => item.recordId === recordId,
  );
  if (items.some((item) => item.failureStatus !== null))
    return <Badge label="Couldn't send" tone="high" />;
  // A working connection sends an entry at once, so the badge would only flash.
  if (items.length > 0 && (hasError || !isOnline))
    return <Badge label="Not sent yet" tone="unknown" />;
  return null;
}

function PhotoIndicator({ meal }: { meal: Meal }) {
  // `photoKey` is set only once the upload has finished.
  const isUploadQueued = useSyncState((state) =>
    state.queueItems.some((item) => item.kind === 'upload' && item.recordId === meal.id),
  );
  if (!meal.photoKey && !isUploadQueued) return null;
  return (
    <View role="img" aria-label="With a photo">
      <Icon name="photo-camera" size="small" />
    </View>
  );
}

function LogEntryRow({ entry, onPress }: { entry: LogEntry; onPress: () => void }) {
  const styles = useStyles();
  const { collection, record } = entry;
  const deleteLog = useDeleteLog(collection);
  const { index } = useCatalog();
  const artwork =
    collection === 'meals' ? getMealArtwork(index, record) : LOG_KINDS[collection].artwork;
  const { title, details } = describeEntry(entry);
  const subtitle = details.filter(Boolean).join(' · ');
  const deleteEntry = () => deleteLog(record.id);

  return (
    <Swipeable
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.surface}
      rightThreshold={80}
      onSwipeableOpen={deleteEntry}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="delete-outline" color="high" />
        </View>
      )}
    >
      <Touchable
        accessibilityHint="Opens this entry to edit it"
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={deleteEntry}
        onPress={onPress}
        style={styles.row}
      >
        <Artwork name={artwork} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Column gap="xxs" align="flex-end">
          <Row gap="xs">
            {collection === 'meals' && <PhotoIndicator meal={record} />}
            <Text variant="caption" color="secondary" scaleLimit="control">
              {formatTime(entry.timestamp, record.utcOffsetMinutes)}
            </Text>
          </Row>
          <SyncBadge recordId={record.id} />
        </Column>
      </Touchable>
    </Swipeable>
  );
}

/** Rows that open on a tap and are deleted, with an undo, by a swipe to the left. */
export function LogEntryList({
  entries,
  onOpen,
}: {
  entries: LogEntry[];
  onOpen: (entry: LogEntry) => void;
}) {
  return (
    <Column gap="sm">
      {entries.map((entry) => (
        <LogEntryRow key={entry.record.id} entry={entry} onPress={() => onOpen(entry)} />
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  swipeable: { borderRadius: radius.card },
  surface: { borderRadius: radius.card, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: tones.high.fill,
  },
}));
