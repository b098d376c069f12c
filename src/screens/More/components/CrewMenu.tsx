import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { spacing } from '@/theme/tokens';

import { useMenuSubtitles } from '../hooks/useMenuSubtitles';
import { MenuTile } from './MenuTile';

const TILES = [
  { screen: 'Calendar', titleKey: 'calendar.title', icon: CalendarDays, tone: 'primary' },
  { screen: 'Availability', titleKey: 'availability.title', icon: CalendarCheck, tone: 'success' },
  { screen: 'Warehouse', titleKey: 'more.warehouse', icon: Package, tone: 'warning' },
  { screen: 'Vehicles', titleKey: 'more.vehicles', icon: Truck, tone: 'violet' },
] as const;

export function CrewMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitles = useMenuSubtitles();

  return (
    <>
      <View style={styles.grid}>
        {TILES.map(({ screen, titleKey, icon, tone }) => (
          <MenuTile
            key={screen}
            title={t(titleKey)}
            subtitle={subtitles[screen]}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
      <RowCard>
        <ListRow
          title={t('projects.title')}
          subtitle={subtitles.Projects}
          leading={<IconSquare icon={Folder} tone="pink" />}
          onPress={() => navigation.navigate('Projects')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
