import { router } from 'expo-router';

import {
  Column,
  type IconName,
  LeafMark,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  Text,
} from '@/design-system';
import { useSignOut } from '@/features/accounts';
import { useAppearance } from '@/features/appearance';
import { DISCLAIMER } from '@/features/safety';
import { isAvoided } from '@/features/triggers';
import { useRecords } from '@/sync';

import { AccountSection } from './AccountSection';
import { PermissionsSection } from './PermissionsSection';
import { RemindersSection } from './RemindersSection';
import { useSyncSummary } from './useSyncSummary';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

interface LinkRowProps {
  icon: IconName;
  title: string;
  value?: string;
  path: string;
}

function LinkRow({ path, ...rowProps }: LinkRowProps) {
  return <ListRow {...rowProps} onPress={() => router.push(path)} />;
}

export function SettingsScreen() {
  const { appearance, saveAppearance } = useAppearance();
  const signOut = useSignOut();
  const syncSummary = useSyncSummary();
  const avoidedCount = useRecords('triggers')?.filter(isAvoided).length;

  return (
    <Screen title="Settings">
      <AccountSection />
      <Section title="Your journal">
        <ListGroup>
          <LinkRow
            icon="menu-book"
            title="Triggers"
            value={avoidedCount ? `${avoidedCount} to watch` : undefined}
            path="/playbook"
          />
          <LinkRow
            icon={syncSummary.icon}
            title="Sync"
            value={syncSummary.label}
            path="/sync-status"
          />
          <LinkRow icon="ios-share" title="Export your data" path="/export" />
        </ListGroup>
      </Section>
      <RemindersSection />
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={saveAppearance}
        />
      </Section>
      <PermissionsSection />
      <Section title="About">
        <ListGroup>
          <LinkRow icon="help-outline" title="How this works" path="/how-it-works" />
          <LinkRow icon="health-and-safety" title="Disclaimer" path="/disclaimer" />
          <LinkRow icon="lock-outline" title="Privacy" path="/privacy" />
          <LinkRow icon="favorite-border" title="Credits" path="/credits" />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow icon="logout" title="Sign out" trailing={false} onPress={signOut} />
        <ListRow
          isDestructive
          icon="delete-outline"
          title="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      <Column gap="sm" align="center">
        <LeafMark size="medium" />
        <Text variant="caption" color="secondary" align="center">
          {DISCLAIMER}
        </Text>
      </Column>
    </Screen>
  );
}
