import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsPlanner } from '@/hooks/useSession';
import { DamageReportFormScreen } from '@/screens/Damage/DamageReportFormScreen';
import { TimeEntryFormScreen } from '@/screens/Hours/TimeEntryFormScreen';
import { LeaveRequestFormScreen } from '@/screens/Leave/LeaveRequestFormScreen';
import { PdfViewerScreen } from '@/screens/Receipts/PdfViewerScreen';
import { ReceiptDetailScreen } from '@/screens/Receipts/ReceiptDetailScreen';
import { ReceiptFormScreen } from '@/screens/Receipts/ReceiptFormScreen';
import { ShiftEditorScreen } from '@/screens/Schedule/ShiftEditorScreen';
import { BarcodeScannerScreen } from '@/screens/Warehouse/BarcodeScannerScreen';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const isPlanner = useIsPlanner();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TimeEntryForm" component={TimeEntryFormScreen} />
      <Stack.Screen name="ReceiptForm" component={ReceiptFormScreen} />
      <Stack.Screen name="ReceiptDetail" component={ReceiptDetailScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      <Stack.Screen name="LeaveRequestForm" component={LeaveRequestFormScreen} />
      <Stack.Screen name="BarcodeScanner" component={BarcodeScannerScreen} />
      <Stack.Screen name="DamageReportForm" component={DamageReportFormScreen} />
      {isPlanner && <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />}
    </Stack.Navigator>
  );
}
