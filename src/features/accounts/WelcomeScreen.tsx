import { router } from 'expo-router';

import {
  Button,
  Callout,
  Column,
  FramedArtwork,
  LeafMark,
  Row,
  Screen,
  spacing,
  Text,
} from '@/design-system';

import { useSession } from './SessionProvider';

const HIGHLIGHTS = [
  {
    artwork: 'bowl-with-spoon',
    tint: 'sand',
    title: 'Log in seconds',
    detail: 'Meals, flares and stress, even offline',
  },
  {
    artwork: 'test-tube',
    tint: 'mint',
    title: 'Test one food in 7 days',
    detail: 'Take it out, bring it back, and see',
  },
  {
    artwork: 'green-book',
    tint: 'rose',
    title: 'Build your playbook',
    detail: 'What suits you, and what to watch',
  },
] as const;

export function WelcomeScreen() {
  const { endReason } = useSession();
  const footer = (
    <>
      <Button label="Create an account" onPress={() => router.push('/sign-up')} />
      <Button variant="text" label="Sign in" onPress={() => router.push('/sign-in')} />
    </>
  );
  return (
    <Screen header={false} footer={footer}>
      <Column gap="xxxl" justify="center" style={{ flexGrow: 1, padding: spacing.sm }}>
        {endReason === 'expired' && (
          <Callout title="You've been signed out">
            Sign in again to carry on. Unsent entries are kept on this phone.
          </Callout>
        )}
        {endReason === 'accountDeleted' && (
          <Callout title="Your account has been deleted">
            Its records and files are removed within 30 days.
          </Callout>
        )}
        <Column gap="xs" align="center">
          <LeafMark size="poster" />
          <Text role="heading" variant="display" color="action" scaleLimit="tile">
            Lovage
          </Text>
          <Text variant="reading" color="secondary" align="center">
            Learn what you can eat with IBS
          </Text>
        </Column>
        <Column gap="lg">
          {HIGHLIGHTS.map(({ artwork, tint, title, detail }) => (
            <Row key={title} gap="lg">
              <FramedArtwork name={artwork} tint={tint} />
              <Column isFlexible>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
