import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';

import {
  Button,
  Intro,
  playSaveHaptic,
  Screen,
  Section,
  SegmentedControl,
  TextField,
} from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';
import { useToday } from '@/time/useClock';

import { DEFAULT_DAY_COUNT, findRangeError } from './dateRange';
import { getDefaultPaper } from './layout/paper';
import { PastReports } from './PastReports';
import { RangeContents } from './RangeContents';
import { type RangeChoice, RangeField, resolveRange } from './RangeField';
import { useCreateReport } from './useReports';

const MAX_NAME_LENGTH = 40;
const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

function ReportForm() {
  const today = useToday();
  const [{ regionCode }] = useLocales();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [paper, setPaper] = useState(getDefaultPaper(regionCode));
  const [name, setName] = useState('');
  const creation = useCreateReport();
  const range = resolveRange(rangeChoice, today);
  const isRangeValid = !findRangeError(range, today);

  function openPreview(id: string) {
    playSaveHaptic();
    router.push(`/report/${id}`);
  }

  return (
    <Screen
      title="Clinician report"
      footer={
        <Button
          label="Create report"
          isDisabled={!isRangeValid}
          isLoading={creation.isPending}
          onPress={() => creation.mutate({ range, paper, name }, { onSuccess: openPreview })}
        />
      }
    >
      <Intro
        title="For your appointment"
        description="A PDF with a one-page summary, then your experiments and your journal."
      />
      <RangeField value={rangeChoice} today={today} onChange={setRangeChoice} />
      {isRangeValid && <RangeContents range={range} />}
      <TextField
        label="Name on the report"
        placeholder="Optional"
        hint="Without a name, it shows your email."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Section title="Paper">
        <SegmentedControl label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
      </Section>
      <PastReports today={today} />
    </Screen>
  );
}

export function ReportScreen() {
  return (
    <SubscriptionGate feature="report">
      <ReportForm />
    </SubscriptionGate>
  );
}
