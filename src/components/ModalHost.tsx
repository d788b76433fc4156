import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import noop from 'lodash/noop';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import tw from 'twrnc';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/**
 * Hides `children` from screen readers while a sheet or a dialog is open. Both are ordinary views
 * rather than native modals, so the screen behind them would otherwise stay reachable.
 */
export function ModalHost({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <BottomSheetModalProvider>
        {/* If the view were flattened, `aria-hidden` would reparent the native navigator. */}
        <View aria-hidden={modalCount > 0} collapsable={false} style={tw`flex-1`}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetModalCountContext>
  );
}

/** Registers the calling component with `ModalHost` while it is mounted and `isOpen` is true. */
export function useModalRegistration(isOpen = true): void {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setModalCount(modalCount => modalCount + 1);
    return () => setModalCount(modalCount => modalCount - 1);
  }, [isOpen, setModalCount]);
}
