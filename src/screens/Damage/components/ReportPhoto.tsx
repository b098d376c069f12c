import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useMediaUri } from '@/hooks/useMediaUri';
import { radius } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

export function ReportPhoto({ mediaKey }: { mediaKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, status, retry } = useMediaUri(mediaKey);
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (status === 'offline') {
    return <Banner tone="warning" icon={CloudOff} message={t('damage.photo.offline')} />;
  }
  if (status === 'error') {
    return (
      <Banner
        tone="danger"
        message={t('damage.photo.loadFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (uri === null) {
    return (
      <View style={styles.frame}>
        <ActivityIndicator aria-label={t('common.loading')} />
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('damage.photo.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <Image source={{ uri }} style={styles.image} />
      </Touchable>
      <Sheet
        isOpen={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        title={t('damage.photo.title')}
        height="full"
      >
        <Image source={{ uri }} resizeMode="contain" style={styles.enlargedImage} />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 3 / 2,
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    image: { flex: 1 },
    // The margin cancels the sheet's padding.
    enlargedImage: { flex: 1, marginHorizontal: -20 },
  }),
);
