import { Image } from 'expo-image';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Callout,
  Card,
  createStyles,
  ProgressBar,
  radius,
  Row,
  Screen,
  Text,
  useBackButton,
  useTheme,
} from '@/design-system';
import { useIsOnline } from '@/sync';

import { CHECK_KINDS, type CheckKind } from '../checkKinds';
import { describeFailure } from './analysisFailures';
import type { AnalysisStage } from './AnalysisJob';
import type { PhotoAnalysis } from './usePhotoAnalysis';

const MIN_PHOTO_HEIGHT = 160;

function ProgressCard({ kind, stage }: { kind: CheckKind; stage: AnalysisStage }) {
  const { colors } = useTheme();
  const { label, fraction } = {
    upload: { label: 'Sending your photo', fraction: 0.2 },
    analysis: { label: CHECK_KINDS[kind].analysisLabel, fraction: 0.6 },
    pull: { label: 'Nearly there', fraction: 0.95 },
  }[stage];
  return (
    <Card gap="md">
      <Row gap="sm">
        <Text aria-live="polite" variant="headline" isFlexible>
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={colors.action} />
      </Row>
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="caption" color="secondary">
        This usually takes a few seconds.
      </Text>
    </Card>
  );
}

export function AnalysisStep({ photo, stage, error, onRetry, onCancel }: PhotoAnalysis) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const failure = error && describeFailure(error, photo.kind, isOnline);
  useBackButton(onCancel);

  function renderFooter() {
    if (!failure) return <Button variant="outlined" label="Cancel" onPress={onCancel} />;
    if (!failure.isRetryable) return <Button label="Try another photo" onPress={onCancel} />;
    return (
      <>
        <Button label="Try again" onPress={onRetry} />
        <Button variant="text" label="Try another photo" onPress={onCancel} />
      </>
    );
  }

  return (
    <Screen title={CHECK_KINDS[photo.kind].title} onBack={onCancel} footer={renderFooter()}>
      <Image alt="Your photo" source={photo.uri} cachePolicy="memory" style={styles.photo} />
      {failure ? (
        <Callout tone="moderate" icon={failure.icon} title={failure.title}>
          {failure.message}
        </Callout>
      ) : (
        <ProgressCard kind={photo.kind} stage={stage} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: {
    flexGrow: 1,
    minHeight: MIN_PHOTO_HEIGHT,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
}));
