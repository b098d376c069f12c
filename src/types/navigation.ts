import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Screens that keep the tab bar. Every tab's stack can open each of them. */
export type TabStackParamList = {
  Planning: undefined;
  Hours: undefined;
  Receipts: undefined;
  Tasks: undefined;
  More: undefined;
  ShiftDetail: { shiftId: string };
  Callsheet: { callsheetId: string };
  Notifications: undefined;
  Overtime: undefined;
  Calendar: undefined;
  Availability: { date?: string } | undefined;
  LeaveRequests: undefined;
  Projects: undefined;
  ProjectDetail: { projectId: string };
  Warehouse: undefined;
  ItemDetail: { itemId: string };
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  DamageReportDetail: { reportId: string };
  Settings: undefined;
  SyncStatus: undefined;
  CompanySchedule: undefined;
  Requests: undefined;
  HoursReview: undefined;
  PersonHoursReview: { userId: string; weekStartDate: string };
  CompanyReceipts: undefined;
  DamageReports: undefined;
};

export type TabParamList = {
  PlanningTab: NavigatorScreenParams<TabStackParamList> | undefined;
  HoursTab: NavigatorScreenParams<TabStackParamList> | undefined;
  ReceiptsTab: NavigatorScreenParams<TabStackParamList> | undefined;
  TasksTab: NavigatorScreenParams<TabStackParamList> | undefined;
  MoreTab: NavigatorScreenParams<TabStackParamList> | undefined;
};

/** Forms and viewers, which cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `entryId`, or adds an entry that is prefilled from `shiftId` or `date`. */
  TimeEntryForm: { entryId?: string; shiftId?: string; date?: string } | undefined;
  ReceiptForm: { receiptId: string };
  ReceiptDetail: { receiptId: string };
  PdfViewer: { mediaKey: string };
  LeaveRequestForm: { from?: string; to?: string } | undefined;
  BarcodeScanner: undefined;
  DamageReportForm: { itemId: string } | { vehicleId: string };
  /** Edits `shiftId`, copies `sourceShiftId`, or creates a shift on `date`. */
  ShiftEditor: { shiftId?: string; sourceShiftId?: string; date?: string } | undefined;
};

export type AppParamList = RootStackParamList & TabStackParamList & TabParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;
