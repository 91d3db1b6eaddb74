import { type FlareDraft, type VoiceDrafts, zVoiceInput } from '@/api';
import {
  Button,
  Callout,
  capitalizeText,
  Column,
  confirmDiscard,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Section,
  Sheet,
  TextField,
} from '@/design-system';
import { LOG_KINDS, type LogRequest } from '@/features/journal';
import { RedFlagNotice } from '@/features/safety';

import { buildFlareRequest, buildMealRequest } from './logRequests';
import { describeAnalysisError, describeChoice, describeEarlyStop } from './notices';
import type { Recording } from './useRecorder';

const MAX_TRANSCRIPT_LENGTH = Number(zVoiceInput.shape.transcript.maxLength);

function describeFlareDraft({ symptoms, severity }: FlareDraft): string {
  const details = [symptoms.join(', '), severity && `${severity} of 10`];
  return capitalizeText(details.filter(Boolean).join(' · '));
}

interface ReviewSheetProps {
  recording: Recording;
  /** Undefined until the server has read the current transcript. */
  drafts: VoiceDrafts | undefined;
  error: Error | null;
  isAnalyzing: boolean;
  onChangeTranscript: (transcript: string) => void;
  onAnalyze: () => void;
  onRecordAgain: () => void;
  /** Receives the forms to open, in order. */
  onChoose: (requests: LogRequest[]) => void;
  onClose: () => void;
}

/** Lets the user correct a transcript, have it read again, or choose its form. */
export function ReviewSheet({ recording, drafts, error, onChoose, ...props }: ReviewSheetProps) {
  const { transcript, stopReason } = recording;
  const isBlank = transcript.trim() === '';
  const notice = error ? describeAnalysisError(error) : stopReason && describeEarlyStop(stopReason);
  const mealRequest = buildMealRequest(recording, drafts?.meal);
  const flareRequest = buildFlareRequest(recording, drafts?.flare);

  async function recordAgain() {
    if (isBlank || (await confirmDiscard())) props.onRecordAgain();
  }

  function getMainAction() {
    if (!drafts) return { label: error ? 'Try again' : 'Continue', onPress: props.onAnalyze };
    if (!drafts.meal || !drafts.flare) return null;
    // The flare is last, because its confirmation can open another screen.
    return { label: 'Log both', onPress: () => onChoose([mealRequest, flareRequest]) };
  }

  const mainAction = getMainAction();
  const recordAction = { icon: 'mic', label: 'Record again', onPress: recordAgain } as const;
  const footer = mainAction ? (
    <Row gap="sm">
      <IconButton variant="outlined" color="action" {...recordAction} />
      <Column isFlexible>
        <Button {...mainAction} isDisabled={isBlank} isLoading={props.isAnalyzing} />
      </Column>
    </Row>
  ) : (
    <Button variant="outlined" {...recordAction} />
  );

  return (
    <Sheet
      title="Log by voice"
      artwork="studio-microphone"
      isDirty={!isBlank}
      footer={footer}
      onClose={props.onClose}
    >
      <RedFlagNotice text={transcript} />
      {notice && !drafts && (
        <Callout icon={notice.icon} title={notice.title}>
          {notice.message}
        </Callout>
      )}
      <TextField
        multiline
        label="What you said"
        value={transcript}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        onChangeText={props.onChangeTranscript}
      />
      <Section title={describeChoice(drafts)}>
        <ListGroup>
          <ListRow
            artwork={LOG_KINDS.meals.artwork}
            title="Log as a meal"
            subtitle={drafts?.meal ? capitalizeText(drafts.meal.name) : undefined}
            onPress={() => onChoose([mealRequest])}
          />
          <ListRow
            artwork={LOG_KINDS.flares.artwork}
            title="Log as a flare"
            subtitle={drafts?.flare ? describeFlareDraft(drafts.flare) : undefined}
            onPress={() => onChoose([flareRequest])}
          />
        </ListGroup>
      </Section>
    </Sheet>
  );
}
