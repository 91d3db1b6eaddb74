import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FodmapCheck } from '@/api';
import {
  Column,
  createStyles,
  IconButton,
  ListSkeleton,
  radius,
  Row,
  Screen,
  spacing,
  StateMessage,
  Text,
  Touchable,
} from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';
import { useLocalQuery, useUndoableDelete } from '@/sync';
import { formatRelativeDateTime } from '@/time/format';
import type { LocalDate } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import { CHECK_KINDS } from './checkKinds';
import { CheckThumbnail } from './CheckThumbnail';
import { isUnconfirmedPlate } from './items/itemText';

const PAGE_SIZE = 20;

function describeItems(check: FodmapCheck): string {
  if (isUnconfirmedPlate(check)) return 'Foods not confirmed yet';
  return check.items.map((item) => item.name).join(', ') || 'No dishes';
}

function PastCheckRow({ check, today }: { check: FodmapCheck; today: LocalDate }) {
  const styles = useStyles();
  const deleteCheck = useUndoableDelete('fodmap-checks', 'Check deleted');
  const time = formatRelativeDateTime(check.createdAt, today);
  return (
    <Row style={styles.card}>
      <Touchable onPress={() => router.push(`/snap-check/${check.id}`)} style={styles.link}>
        <CheckThumbnail check={check} />
        <Column isFlexible>
          <Text variant="label">{CHECK_KINDS[check.kind].title}</Text>
          <Text variant="caption" numberOfLines={1}>
            {describeItems(check)}
          </Text>
          <Text variant="caption" color="secondary">
            {time}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={`Delete ${check.kind} check, ${time}`}
        onPress={() => deleteCheck(check.id)}
      />
    </Row>
  );
}

function PastCheckList() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: checks } = useLocalQuery({
    key: ['past-checks', limit],
    collections: ['fodmap-checks'],
    read: (records) => records.listRecords('fodmap-checks', { isNewestFirst: true, limit }),
    shouldKeepPrevious: true,
  });
  const emptyMessage = (
    <StateMessage
      artwork="receipt"
      title="No checks yet"
      message="Menus and plates that you check are kept here, for the next time you order."
      action={{ label: 'Check a photo', onPress: () => router.dismissTo('/snap-check') }}
    />
  );

  return (
    <Screen title="Past checks" isScrollable={false}>
      <FlatList
        data={checks}
        renderItem={({ item }) => <PastCheckRow check={item} today={today} />}
        ListEmptyComponent={checks ? emptyMessage : <ListSkeleton />}
        onEndReached={() => {
          if (checks?.length === limit) setLimit(limit + PAGE_SIZE);
        }}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </Screen>
  );
}

export function PastChecksScreen() {
  return (
    <SubscriptionGate feature="snapCheck">
      <PastCheckList />
    </SubscriptionGate>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { paddingRight: spacing.sm, borderRadius: radius.card, backgroundColor: colors.card },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
}));
