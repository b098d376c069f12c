import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { spacing } from '@/theme/tokens';

interface ImportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelect: (source: 'photo' | 'pdf') => void;
}

export function ImportSheet({ isOpen, onClose, onSelect }: ImportSheetProps) {
  const { t } = useTranslation();

  function selectSource(source: 'photo' | 'pdf'): void {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('receipts.capture.import')}>
      <View style={styles.rows}>
        <ListRow
          title={t('receipts.capture.photo')}
          subtitle={t('receipts.capture.photoHint')}
          leading={<IconSquare icon={ImageIcon} />}
          onPress={() => selectSource('photo')}
        />
        <Divider isInset />
        <ListRow
          title={t('receipts.capture.pdf')}
          subtitle={t('receipts.capture.pdfHint')}
          leading={<IconSquare icon={FileText} tone="violet" />}
          onPress={() => selectSource('pdf')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
