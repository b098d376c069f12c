import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCES } from '@/components/availabilityAppearances';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useRequestTexts } from '../hooks/useRequestTexts';
import { CollidingShifts } from './CollidingShifts';
import type { Decision } from './DecisionSheet';
import { RemainingLeave } from './RemainingLeave';

interface RequestRowProps {
  request: PendingRequest;
  onDecide: (decision: Decision) => void;
}

// Each change rebuilds every request, so rows are compared by value.
export const RequestRow = memo(function RequestRow({ request, onDecide }: RequestRowProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { name, dates, description } = useRequestTexts(request);
  const kind = request.collection === 'availability' ? request.documents[0].kind : 'leave';
  const { icon: KindIcon, tone } = KIND_APPEARANCES[kind];

  return (
    <View>
      <ListRow
        title={name}
        subtitle={dates}
        leading={<Avatar userId={request.userId} name={name} />}
      />
      <View style={styles.body}>
        <View style={styles.summary}>
          <KindIcon size={20} color={tones[tone].color} />
          <View style={styles.fill}>
            <Text>{description}</Text>
            <RemainingLeave request={request} />
          </View>
        </View>
        {kind !== 'available' && <CollidingShifts request={request} />}
        <View style={styles.buttons}>
          {(['declined', 'accepted'] as const).map((status) => (
            <Button
              key={status}
              label={t(`requests.${status}.action`)}
              accessibilityLabel={t(`requests.${status}.actionFor`, { name })}
              size="small"
              variant={status === 'accepted' ? 'filled' : 'tinted'}
              tone={status === 'accepted' ? 'primary' : 'neutral'}
              style={styles.fill}
              onPress={() => onDecide({ request, status })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
