export interface Prompt<Value> {
  title: string;
  message: string;
  options: { label: string; value: Value }[];
  /** The result of a tap outside the dialog or of Android's back button. */
  dismissValue: Value;
}

export interface Banner {
  title: string;
  body: string;
  onPress: () => void;
}

/** Lets a fake show the UI that the operating system or the store shows on a phone. */
export interface SystemUi {
  showPrompt<const Value>(prompt: Prompt<Value>): Promise<Value>;
  showBanner(banner: Banner): void;
}

export interface OpenDialog {
  title: string;
  message: string;
  buttons: { label: string; onPress: () => void }[];
  onDismiss: () => void;
}

export interface OpenBanner extends Banner {
  onDismiss: () => void;
}

interface SystemUiState {
  dialog: OpenDialog | null;
  banner: OpenBanner | null;
}

export interface SystemUiStore {
  getState: () => SystemUiState;
  subscribe: (listener: () => void) => () => void;
}

export function createSystemUi(): { systemUi: SystemUi; store: SystemUiStore } {
  const listeners = new Set<() => void>();
  let state: SystemUiState = { dialog: null, banner: null };

  function updateState(change: Partial<SystemUiState>): void {
    state = { ...state, ...change };
    listeners.forEach(listener => listener());
  }

  function showPrompt<Value>({ title, message, options, dismissValue }: Prompt<Value>) {
    // A replaced prompt must still settle.
    state.dialog?.onDismiss();

    return new Promise<Value>(resolve => {
      function closeDialog(value: Value): void {
        updateState({ dialog: null });
        resolve(value);
      }
      const buttons = options.map(({ label, value }) => ({
        label,
        onPress: () => closeDialog(value),
      }));
      updateState({
        dialog: { title, message, buttons, onDismiss: () => closeDialog(dismissValue) },
      });
    });
  }

  function showBanner(banner: Banner): void {
    updateState({ banner: { ...banner, onDismiss: () => updateState({ banner: null }) } });
  }

  return {
    systemUi: { showPrompt, showBanner },
    store: {
      getState: () => state,
      subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}
