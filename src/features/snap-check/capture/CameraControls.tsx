import { View } from 'react-native';

import {
  createStyles,
  Icon,
  type IconName,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

const SHUTTER_SIZE = 76;

interface SideControlProps {
  icon: IconName;
  label: string;
  /** Makes the control a switch. */
  isOn?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function SideControl({ icon, label, isOn, isDisabled, onPress }: SideControlProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.sideControl}
    >
      <View style={[styles.sideIcon, isOn && styles.activeSideIcon]}>
        <Icon name={icon} color={isOn ? 'moderate' : 'text'} />
      </View>
      <Text variant="captionStrong" color="secondary" scaleLimit="tile">
        {label}
      </Text>
    </Touchable>
  );
}

interface CameraControlsProps {
  isCameraReady: boolean;
  /** True while a photo is being taken or picked. */
  isBusy: boolean;
  isTorchOn: boolean;
  onOpenGallery: () => void;
  onTakePhoto: () => void;
  onTorchChange: (isTorchOn: boolean) => void;
}

export function CameraControls({
  isCameraReady,
  isBusy,
  isTorchOn,
  ...props
}: CameraControlsProps) {
  const styles = useStyles();
  return (
    <Row justify="space-around" style={styles.controls}>
      <SideControl
        icon="photo-library"
        label="Gallery"
        isDisabled={isBusy}
        onPress={props.onOpenGallery}
      />
      <Touchable
        aria-label="Take photo"
        disabled={!isCameraReady || isBusy}
        onPress={props.onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          <Icon name="photo-camera" color="onAction" />
        </View>
      </Touchable>
      <SideControl
        icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
        label="Torch"
        isOn={isTorchOn}
        isDisabled={!isCameraReady}
        onPress={() => props.onTorchChange(!isTorchOn)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  controls: { paddingTop: spacing.md },
  sideControl: { alignItems: 'center', gap: spacing.xs, minWidth: SHUTTER_SIZE },
  sideIcon: {
    width: sizes.field,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  activeSideIcon: { backgroundColor: tones.moderate.fill },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.action,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
