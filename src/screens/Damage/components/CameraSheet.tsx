import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CameraViewfinder } from '@/components/CameraViewfinder';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/hooks/useServices';
import type { CameraHandle } from '@/services/mediaServices';
import { spacing } from '@/theme/tokens';

import type { PhotoSource } from '../hooks/useDraftPhoto';

interface CameraSheetProps {
  isOpen: boolean;
  onClose: () => void;
  isProcessing: boolean;
  onSelectSource: (source: PhotoSource) => void;
}

export function CameraSheet({ isOpen, onClose, isProcessing, onSelectSource }: CameraSheetProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const cameraRef = useRef<CameraHandle>(null);

  async function takePhoto(): Promise<string | null> {
    const uri = await cameraRef.current?.takePhoto();
    // The preview must stay mounted until the camera has the photo.
    onClose();
    return uri ?? null;
  }

  async function pickPhoto(): Promise<string | null> {
    const uri = await documents.pickPhoto();
    if (uri !== null) onClose();
    return uri;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('damage.photo.add')}
      height="full"
      canSwipeDown={false}
    >
      <CameraViewfinder ref={cameraRef} deniedMessage={t('damage.photo.denied')}>
        <View style={styles.shutter}>
          <Button
            label={t('damage.photo.take')}
            icon={Camera}
            isLoading={isProcessing}
            onPress={() => onSelectSource(takePhoto)}
          />
        </View>
      </CameraViewfinder>
      <Button
        label={t('damage.photo.choose')}
        icon={Images}
        variant="tinted"
        isDisabled={isProcessing}
        onPress={() => onSelectSource(pickPhoto)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shutter: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
});
