import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';

import { APP_SCHEME } from '@/domain/links';
import type { RootStackParamList } from '@/types/navigation';

const LINK_PREFIX = `${APP_SCHEME}://`;

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        PlanningTab: {
          initialRouteName: 'Planning',
          screens: {
            Planning: 'planning',
            ShiftDetail: 'shifts/:shiftId',
            Callsheet: 'callsheets/:callsheetId',
            Notifications: 'notifications',
          },
        },
        HoursTab: { initialRouteName: 'Hours', screens: { Hours: 'hours', Overtime: 'overtime' } },
        ReceiptsTab: { screens: { Receipts: 'receipts' } },
        TasksTab: { screens: { Tasks: 'tasks' } },
        MoreTab: {
          initialRouteName: 'More',
          screens: {
            More: 'more',
            Calendar: 'calendar',
            Availability: 'availability',
            LeaveRequests: 'leave',
            Projects: 'projects',
            ProjectDetail: 'projects/:projectId',
            Warehouse: 'warehouse',
            ItemDetail: 'warehouse/:itemId',
            Vehicles: 'vehicles',
            VehicleDetail: 'vehicles/:vehicleId',
            DamageReportDetail: 'damage-reports/:reportId',
            Settings: 'settings',
            SyncStatus: 'sync',
            CompanySchedule: 'planner/schedule',
            Requests: 'planner/requests',
            HoursReview: 'planner/hours',
            CompanyReceipts: 'planner/receipts',
            DamageReports: 'planner/damage-reports',
          },
        },
      },
    },
    ReceiptDetail: 'receipts/:receiptId',
  },
};

/** Returns undefined for a link that is not the app's, or that the user's role cannot open. */
export function getLinkAction(url: string, isPlanner: boolean): NavigationAction | undefined {
  if (!url.startsWith(LINK_PREFIX)) return undefined;
  const path = url.slice(LINK_PREFIX.length).replace(/^\/+/, '');
  if (path.startsWith('planner/') && !isPlanner) return undefined;
  const state = getStateFromPath(path, LINK_CONFIG);
  return (
    state && getActionFromState(state, LINK_CONFIG as Parameters<typeof getActionFromState>[1])
  );
}
