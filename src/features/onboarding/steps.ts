import type { OnboardingAnswers } from './useFinishOnboarding';

export interface StepProps {
  progress: { stepIndex: number; stepCount: number; onBack: () => void };
  answers: OnboardingAnswers;
  onChange: (answers: OnboardingAnswers) => void;
  onNext: () => void;
}

export function toggleSuspectedName(answers: OnboardingAnswers, name: string): OnboardingAnswers {
  const otherNames = answers.suspectedNames.filter((other) => other !== name);
  const isSelected = answers.suspectedNames.includes(name);
  return { ...answers, suspectedNames: isSelected ? otherNames : [...otherNames, name] };
}
