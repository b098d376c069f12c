import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { CameraPreviewProps } from '@/services/mediaServices';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { CameraDeniedState } from './CameraDeniedState';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

interface CameraViewfinderProps extends Pick<CameraPreviewProps, 'ref' | 'onBarcode'> {
  /** Explains what the camera is needed for. */
  deniedMessage: string;
  /** Drawn over the preview once the camera is ready. */
  children: ReactNode;
}

/** Requests the camera permission, then fills its parent with the preview and a torch button. */
export function CameraViewfinder({ deniedMessage, ...previewProps }: CameraViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, reportError } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const retryAction = { label: t('common.retry'), onPress: () => setStatus('requesting') };

  useEffect(() => {
    if (status !== 'requesting') return;
    camera.requestPermission().then(setStatus, (error: unknown) => {
      reportError(error);
      setStatus('failed');
    });
  }, [status, camera, reportError]);

  switch (status) {
    case 'requesting':
      return <View style={styles.frame} />;
    case 'granted':
      return (
        <LivePreview
          {...previewProps}
          onError={(error) => {
            reportError(error);
            setStatus('failed');
          }}
        />
      );
    case 'denied':
      return (
        <ScrollView contentContainerStyle={styles.state}>
          <CameraDeniedState isCompact message={deniedMessage} secondaryAction={retryAction} />
        </ScrollView>
      );
    case 'failed':
      return (
        <ScrollView contentContainerStyle={styles.state}>
          <EmptyState
            isCompact
            icon={CameraOff}
            tone="danger"
            title={t('damage.camera.failedTitle')}
            message={t('damage.camera.failedMessage')}
            action={{ ...retryAction, variant: 'tinted' }}
          />
        </ScrollView>
      );
  }
}

function LivePreview({ children, ...props }: CameraPreviewProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Preview } = useServices().camera;
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.frame}>
      <Preview
        {...props}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        style={StyleSheet.absoluteFill}
      />
      {isReady && children}
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'damage.camera.torchOff' : 'damage.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.scrim,
    },
    // Hides the card's shadow, which the scroll view would clip on three sides.
    state: { overflow: 'hidden', borderRadius: radius.card },
    torch: { position: 'absolute', top: spacing.md, right: spacing.md },
  }),
);
