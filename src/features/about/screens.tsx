import { useLocalSearchParams } from 'expo-router';

import { Screen, TextCard, type TextCardProps } from '@/design-system';
import { DisclaimerCards } from '@/features/safety';

import { CREDITS } from './credits';
import { EXPLANATIONS } from './explanations';
import { PRIVACY_NOTES } from './privacyNotes';

function TextScreen({ title, cards }: { title: string; cards: TextCardProps[] }) {
  return (
    <Screen title={title}>
      {cards.map((card) => (
        <TextCard key={card.title} {...card} />
      ))}
    </Screen>
  );
}

/** Its `topic` parameter puts one explanation first. */
export function HowItWorksScreen() {
  const { topic } = useLocalSearchParams();
  const cards = [
    ...EXPLANATIONS.filter((card) => card.topic === topic),
    ...EXPLANATIONS.filter((card) => card.topic !== topic),
  ];
  return <TextScreen title="How this works" cards={cards} />;
}

export function PrivacyScreen() {
  return <TextScreen title="Privacy" cards={PRIVACY_NOTES} />;
}

export function CreditsScreen() {
  return <TextScreen title="Credits" cards={CREDITS} />;
}

export function DisclaimerScreen() {
  return (
    <Screen title="Disclaimer">
      <DisclaimerCards />
    </Screen>
  );
}
