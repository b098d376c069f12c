import {
  createContext,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ScrollView, View } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
  View as BottomSheetView,
} from 'react-native';

type Sheets = Map<string, { content: ReactNode; isModal: boolean }>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<Sheets>> | null>(null);

/** Renders the sheets outside their owners' contexts, as the library's portal does. */
export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<Sheets>(new Map());
  return (
    <SetSheetsContext value={setSheets}>
      {children}
      {[...sheets].map(([id, { content, isModal }], index) => (
        // The top sheet hides everything behind it from queries, as it does from a screen reader.
        <View key={id} aria-modal={isModal && index === sheets.size - 1}>
          {content}
        </View>
      ))}
    </SetSheetsContext>
  );
}

/** Has content only while it is presented. */
export function BottomSheetModal({
  ref,
  children,
  onDismiss,
  backdropComponent,
  enableContentPanningGesture,
}) {
  const id = useId();
  const setSheets = use(SetSheetsContext);
  if (setSheets === null) throw new Error('BottomSheetModal requires a BottomSheetModalProvider');
  const [isPresented, setIsPresented] = useState(false);
  const isModal = Boolean(backdropComponent);

  function dismissSheet() {
    setIsPresented(false);
    if (isPresented) onDismiss?.();
  }

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: dismissSheet,
    close: dismissSheet,
  }));

  useLayoutEffect(() => {
    if (!isPresented) return;
    // The library remounts the content when `enableContentPanningGesture` changes.
    const content = <View key={String(enableContentPanningGesture)}>{children}</View>;
    setSheets((sheets) => new Map(sheets).set(id, { content, isModal }));
  }, [children, enableContentPanningGesture, id, isModal, isPresented, setSheets]);

  useLayoutEffect(() => {
    if (!isPresented) return;
    return () => setSheets((sheets) => new Map([...sheets].filter(([key]) => key !== id)));
  }, [id, isPresented, setSheets]);

  return null;
}

export function useBottomSheetScrollableCreator() {
  return ScrollView;
}
