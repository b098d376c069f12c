import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import type { DraftPhoto } from '../hooks/useDraftPhoto';
import { CameraSheet } from './CameraSheet';

export function PhotoField({ draft, hint }: { draft: DraftPhoto; hint: string }) {
  const { photo, isProcessing, attachPhoto, removePhoto } = draft;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const buttonProps = { variant: 'tinted', size: 'small', style: styles.action } as const;

  return (
    <Card>
      {photo === null ? (
        <Touchable
          aria-label={t('damage.photo.add')}
          aria-busy={isProcessing}
          disabled={isProcessing}
          onPress={() => setIsCameraOpen(true)}
          style={styles.placeholder}
        >
          {isProcessing ? <ActivityIndicator /> : <IconSquare icon={Camera} />}
          <Text variant="label" color="primary" align="center">
            {t('damage.photo.add')}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {hint}
          </Text>
        </Touchable>
      ) : (
        <>
          <Image
            accessible
            role="img"
            aria-label={t('damage.photo.title')}
            source={{ uri: photo.uri }}
            style={styles.photo}
          />
          <View style={styles.actions}>
            <Button
              {...buttonProps}
              label={t('damage.photo.retake')}
              icon={Camera}
              isLoading={isProcessing}
              onPress={() => setIsCameraOpen(true)}
            />
            <Button
              {...buttonProps}
              label={t('damage.photo.remove')}
              icon={Trash}
              tone="danger"
              isDisabled={isProcessing}
              onPress={removePhoto}
            />
          </View>
        </>
      )}
      <CameraSheet
        isOpen={isCameraOpen}
        onClose={() => setIsCameraOpen(false)}
        isProcessing={isProcessing}
        onSelectSource={attachPhoto}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 140,
      padding: spacing.lg,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.border,
      borderRadius: radius.input,
    },
    photo: { aspectRatio: 3 / 2, borderRadius: radius.input, backgroundColor: colors.input },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
  }),
);
