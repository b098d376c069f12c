import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the sheets above `children`. Android has no modal flag, so it hides those from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);

  return (
    // A modal sheet hides its siblings from VoiceOver; toasts must not be among them.
    <View collapsable={false} style={styles.fill}>
      <SetModalCountContext value={setModalCount}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </SetModalCountContext>
    </View>
  );
}

/** Hides the screens from TalkBack while the caller is mounted and `isModal` is true. */
export function useModalAccessibility(isModal: boolean): void {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    if (!isModal) return;
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isModal, setModalCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
