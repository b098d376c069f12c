import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsPlanner } from '@/hooks/useSession';
import { AvailabilityScreen } from '@/screens/Availability/AvailabilityScreen';
import { CalendarScreen } from '@/screens/Calendar/CalendarScreen';
import { DamageReportDetailScreen } from '@/screens/Damage/DamageReportDetailScreen';
import { DamageReportsScreen } from '@/screens/Damage/DamageReportsScreen';
import { HoursScreen } from '@/screens/Hours/HoursScreen';
import { OvertimeScreen } from '@/screens/Hours/OvertimeScreen';
import { HoursReviewScreen } from '@/screens/HoursReview/HoursReviewScreen';
import { PersonHoursReviewScreen } from '@/screens/HoursReview/PersonHoursReviewScreen';
import { LeaveRequestsScreen } from '@/screens/Leave/LeaveRequestsScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { CallsheetScreen } from '@/screens/Planning/CallsheetScreen';
import { PlanningScreen } from '@/screens/Planning/PlanningScreen';
import { ShiftDetailScreen } from '@/screens/Planning/ShiftDetailScreen';
import { ProjectDetailScreen } from '@/screens/Projects/ProjectDetailScreen';
import { ProjectsScreen } from '@/screens/Projects/ProjectsScreen';
import { CompanyReceiptsScreen } from '@/screens/Receipts/CompanyReceiptsScreen';
import { ReceiptsScreen } from '@/screens/Receipts/ReceiptsScreen';
import { RequestsScreen } from '@/screens/Requests/RequestsScreen';
import { CompanyScheduleScreen } from '@/screens/Schedule/CompanyScheduleScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SyncStatusScreen } from '@/screens/SyncStatus/SyncStatusScreen';
import { TasksScreen } from '@/screens/Tasks/TasksScreen';
import { VehicleDetailScreen } from '@/screens/Vehicles/VehicleDetailScreen';
import { VehiclesScreen } from '@/screens/Vehicles/VehiclesScreen';
import { ItemDetailScreen } from '@/screens/Warehouse/ItemDetailScreen';
import { WarehouseScreen } from '@/screens/Warehouse/WarehouseScreen';
import type { TabStackParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<TabStackParamList>();

/** On iOS 26, a right swipe anywhere goes back. A calendar needs it for the previous month. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Each tab has the same screens, so that a link between areas stays in the current tab. */
export function TabStack({ initialRouteName }: { initialRouteName: keyof TabStackParamList }) {
  const isPlanner = useIsPlanner();
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Planning" component={PlanningScreen} />
      <Stack.Screen name="Hours" component={HoursScreen} />
      <Stack.Screen name="Receipts" component={ReceiptsScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
      <Stack.Screen name="Callsheet" component={CallsheetScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Overtime" component={OvertimeScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen
        name="Availability"
        component={AvailabilityScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="LeaveRequests" component={LeaveRequestsScreen} />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="Warehouse" component={WarehouseScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      <Stack.Screen name="DamageReportDetail" component={DamageReportDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      {isPlanner && (
        <Stack.Group>
          <Stack.Screen name="CompanySchedule" component={CompanyScheduleScreen} />
          <Stack.Screen name="Requests" component={RequestsScreen} />
          <Stack.Screen name="HoursReview" component={HoursReviewScreen} />
          <Stack.Screen name="PersonHoursReview" component={PersonHoursReviewScreen} />
          <Stack.Screen name="CompanyReceipts" component={CompanyReceiptsScreen} />
          <Stack.Screen name="DamageReports" component={DamageReportsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
