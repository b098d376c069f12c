import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Wrench from 'lucide-react-native/icons/wrench';
import { Image, StyleSheet, View } from 'react-native';

import type { DamageReport } from '@/domain/schemas/equipment';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useMediaUri } from '@/hooks/useMediaUri';
import { usePersonName } from '@/hooks/usePersonName';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { radius } from '@/theme/tokens';
import { createStyleHook, useTheme } from '@/theme/useTheme';

import { DamageReportBadges } from './DamageReportBadges';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface DamageReportRowProps {
  report: DamageReport;
  /** The item's or vehicle's name, for a list that has reports about several. */
  subjectName?: string;
}

export function DamageReportRow({ report, subjectName }: DamageReportRowProps) {
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const reporterName = usePersonName(report.userId);
  const createdAtText = formatTimestamp(report.createdAt, useToday());

  return (
    <ListRow
      title={subjectName ?? reporterName}
      subtitle={subjectName === undefined ? createdAtText : `${createdAtText} · ${reporterName}`}
      leading={
        report.photoPath === null ? (
          <IconThumbnail icon={Wrench} />
        ) : (
          <PhotoThumbnail mediaKey={report.photoPath} />
        )
      }
      hasChevron={!isNarrow}
      onPress={() => navigation.navigate('DamageReportDetail', { reportId: report.id })}
    >
      <Text numberOfLines={2}>{report.description}</Text>
      <DamageReportBadges report={report} />
    </ListRow>
  );
}

function PhotoThumbnail({ mediaKey }: { mediaKey: string }) {
  const styles = useStyles();
  const { uri } = useMediaUri(mediaKey);
  if (uri === null) return <IconThumbnail icon={Camera} />;
  return <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />;
}

function IconThumbnail({ icon: Icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.thumbnail}>
      <Icon size={22} color={colors.textSecondary} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      width: 56,
      height: 56,
      alignSelf: 'flex-start',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.iconSquare,
      backgroundColor: colors.input,
    },
  }),
);
