import { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { prepareQrDecoder } from './prepareQrDecoder';
import { useCameraAccess } from './useCameraAccess';

interface QrScannerProps {
  facing: 'back' | 'front';
  /** Keeps the preview running, but reports no codes. */
  paused: boolean;
  onSwitchCamera: () => void;
  /** Called for every frame that shows a QR code. */
  onScan: (payload: string) => void;
}

function CameraPreview({ facing, paused, onSwitchCamera, onScan }: QrScannerProps): ReactNode {
  const { t } = useLocale();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    prepareQrDecoder().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, []);

  if (status === 'failed') {
    return <Banner tone="muted" icon="videocam-off" message={t('handOver.cameraFailed')} />;
  }
  return (
    <Column gap="sm">
      <Text variant="support" color="secondary">
        {t('handOver.scanHint')}
      </Text>
      <View style={styles.preview}>
        {status === 'ready' && (
          <CameraView
            facing={facing}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={paused ? undefined : ({ data }) => onScan(data)}
            onMountError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
        <View style={styles.switchButton}>
          <IconButton
            icon="camera-reverse-outline"
            label={t('handOver.switchCamera')}
            onPress={onSwitchCamera}
          />
        </View>
      </View>
    </Column>
  );
}

/** Asks for the camera only on a tap, since the short code works without it. */
export function QrScanner(props: QrScannerProps): ReactNode {
  const { t } = useLocale();
  const { permission, requestPermission } = useCameraAccess();
  if (!permission) return null;
  if (permission.granted) return <CameraPreview {...props} />;

  const action = permission.canAskAgain
    ? { label: t('handOver.allowCamera'), onPress: () => void requestPermission() }
    : { label: t('handOver.openSettings'), onPress: () => void Linking.openSettings() };
  const isDenied = permission.status === 'denied';
  return (
    <Banner
      tone={isDenied ? 'muted' : 'accent'}
      icon="qr-code"
      message={t(isDenied ? 'handOver.cameraDenied' : 'handOver.cameraPrompt')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  target: {
    width: 190,
    height: 190,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  switchButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
