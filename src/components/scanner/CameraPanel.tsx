import Flashlight from 'lucide-react-native/icons/flashlight';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeFormat, BarcodeRead } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { DARK_THEME } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useDependencies } from '../contexts';
import { useCameraPermission } from './useCameraPermission';
import { ScreenFocusContext } from '../navigation/ScreenFocusContext';

interface CameraPanelProps {
  formats: readonly BarcodeFormat[];
  /** Fires on nearly every frame while a code is in view. */
  onRead: (read: BarcodeRead) => void;
  height: number;
  /** Width / height of the aiming frame. */
  frameAspectRatio: number;
  /** Shown over the bottom of the picture. */
  children?: ReactNode;
}

function CameraViewport({
  formats,
  onRead,
  onError,
  height,
  frameAspectRatio,
  children,
}: CameraPanelProps & { onError: (error: Error) => void }) {
  const { t } = useLocalization();
  const { barcodeScanner, links } = useDependencies();
  const permission = useCameraPermission(onError);
  // On Android, mounting or unmounting one camera stops every other, so only the focused screen has one.
  const isScreenFocused = use(ScreenFocusContext);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission !== null && permission !== 'granted') {
    return (
      <Notice
        tone="yellow"
        message={t('common.scanner.permissionDenied')}
        action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
      />
    );
  }
  return (
    <View style={[styles.panel, { height }]}>
      {permission === 'granted' && isScreenFocused && (
        <View accessible role="img" aria-label={t('common.scanner.camera')} style={StyleSheet.absoluteFill}>
          <barcodeScanner.CameraPreview
            formats={formats}
            isTorchOn={isTorchOn}
            onRead={onRead}
            onError={onError}
          />
        </View>
      )}
      <View style={styles.frameArea}>
        <View style={[styles.frame, { aspectRatio: frameAspectRatio }]} />
      </View>
      {children}
      <Touchable
        role="switch"
        aria-checked={isTorchOn}
        label={t('common.scanner.torch')}
        hitSlop={2}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, { backgroundColor: isTorchOn ? DARK_THEME.invitation : DARK_THEME.background }]}
      >
        <Icon icon={Flashlight} color={isTorchOn ? DARK_THEME.onInvitation : DARK_THEME.text} />
      </Touchable>
    </View>
  );
}

/** The camera with its torch, and its permission-denied and failure states. */
export function CameraPanel(props: CameraPanelProps) {
  const { t } = useLocalization();
  const [error, setError] = useState<Error | null>(null);
  if (!error) return <CameraViewport onError={setError} {...props} />;
  return (
    <Notice
      tone="red"
      message={t('common.scanner.cameraFailed', { cause: error.message })}
      action={{ label: t('common.retry'), onPress: () => setError(null) }}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingTop: 20,
    borderRadius: RADIUS.medium,
    overflow: 'hidden',
    backgroundColor: DARK_THEME.fill,
  },
  // The padding keeps the frame clear of the torch.
  frameArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 48 },
  frame: {
    flex: 1,
    maxWidth: '100%',
    borderWidth: 3,
    borderColor: DARK_THEME.primary,
    borderRadius: RADIUS.medium,
  },
  torch: {
    position: 'absolute',
    top: 8,
    end: 8,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
