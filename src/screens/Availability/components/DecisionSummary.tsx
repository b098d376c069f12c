import { View } from 'react-native';

import { PlannerComment } from '@/components/PlannerComment';
import { RequestStatusBadge } from '@/components/RequestStatusBadge';
import type { Availability } from '@/domain/schemas/request';

export function DecisionSummary({ day }: { day: Availability }) {
  return (
    <View>
      <RequestStatusBadge collection="availability" request={day} />
      <PlannerComment comment={day.decisionComment} />
    </View>
  );
}
