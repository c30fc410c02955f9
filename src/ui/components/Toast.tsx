import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { corner, READABLE_WIDTH } from '@/ui/theme';

const SHOWN_MS = 3000;
// Clears an action bar stacked on the tab bar.
const LIFT = 136;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Shows a short confirmation that outlives the screen it came from. Not for failures. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastHost({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Portal key={message}>
          <Snackbar
            visible
            duration={SHOWN_MS}
            elevation={0}
            onDismiss={() => setMessage(null)}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: LIFT, maxWidth: READABLE_WIDTH, alignSelf: 'center', pointerEvents: 'none' },
  toast: { borderRadius: corner.control },
});
