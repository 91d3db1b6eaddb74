/** What the start flow passes to each of its steps. */
export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}
