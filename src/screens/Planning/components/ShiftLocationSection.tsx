import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Shift } from '@/domain/schemas/shift';

import { useOpenInMaps } from '../hooks/useOpenInMaps';

export function ShiftLocationSection({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps(shift);
  if (openInMaps === null) return null;

  return (
    <Section title={t('planning.shift.location')}>
      <Card>
        <View>
          {shift.locationName !== '' && <Text variant="rowTitle">{shift.locationName}</Text>}
          {shift.address !== '' && (
            <Text selectable color="secondary">
              {shift.address}
            </Text>
          )}
        </View>
        <Button
          label={t('planning.openInMaps')}
          icon={Navigation}
          variant="tinted"
          size="small"
          onPress={openInMaps}
        />
      </Card>
    </Section>
  );
}
