import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toasts';
import { useBottomInset } from '@/components/useBottomInset';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useServices } from '@/hooks/useServices';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';
import type { ScreenProps } from '@/types/navigation';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>) {
  const { t } = useTranslation();
  const { documents, reportError } = useServices();
  const { uri, status, retry } = useMediaUri(route.params.mediaKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isViewable = uri !== null && uri !== failedUri;

  function sharePdf(): void {
    if (uri === null) return;
    documents.sharePdf(uri).catch((error: unknown) => {
      reportError(error);
      showErrorToast(t('common.actionFailed'));
    });
  }

  return (
    <Screen
      title={t('receipts.pdf.title')}
      body={isViewable ? 'fixed' : 'scroll'}
      action={
        isViewable && <IconButton icon={Share} label={t('receipts.pdf.share')} onPress={sharePdf} />
      }
    >
      {isViewable ? (
        <View style={[styles.frame, { marginBottom: bottomInset + spacing.sm }]}>
          <documents.PdfViewer uri={uri} style={styles.viewer} onError={() => setFailedUri(uri)} />
        </View>
      ) : (
        <QueryState status={status} onRetry={retry}>
          <EmptyState
            icon={FileX}
            tone="danger"
            title={t('receipts.pdf.failedTitle')}
            message={t('receipts.pdf.failedMessage')}
            action={{ label: t('receipts.pdf.share'), icon: Share, onPress: sharePdf }}
          />
        </QueryState>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden', marginHorizontal: spacing.lg, borderRadius: radius.card },
    viewer: { flex: 1, backgroundColor: colors.surface },
  }),
);
