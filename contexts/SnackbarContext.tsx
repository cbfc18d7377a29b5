import {
  createContext,
  use,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { FORM_WIDTH } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFailureText } from '@/hooks/useFailureText';

interface Message {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

interface Messenger {
  say: (text: string, action?: Message['action']) => void;
  sayFailure: (error: unknown) => void;
}

const Context = createContext<Messenger | null>(null);

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const failureText = useFailureText();
  const [message, setMessage] = useState<Message>();
  const messenger = useMemo<Messenger>(() => {
    const say: Messenger['say'] = (text, action) =>
      setMessage(last => ({ id: (last?.id ?? 0) + 1, text, action }));
    return { say, sayFailure: error => say(failureText(error)) };
  }, [failureText]);
  useAnnouncement(message?.text ?? '');

  // One with a button would otherwise lie over Hold to send.
  function clearTheWay(): boolean {
    if (message?.action) setMessage(undefined);
    return false;
  }

  return (
    <Context value={messenger}>
      <View style={styles.app} onStartShouldSetResponderCapture={clearTheWay}>
        {children}
      </View>
      <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.stage]}>
        {message && (
          <Snackbar
            key={message.id}
            visible
            role="status"
            duration={
              message.action ? 10_000 : 3_000 + 40 * message.text.length
            }
            action={message.action}
            onDismiss={() => setMessage(undefined)}
            wrapperStyle={styles.wrapper}
            // With nothing to press, it must not swallow a touch meant for SOS.
            style={[styles.bar, !message.action && styles.passive]}
          >
            {message.text}
          </Snackbar>
        )}
      </View>
    </Context>
  );
}

export function useSnackbar(): Messenger {
  const messenger = use(Context);
  if (!messenger) throw new Error('useSnackbar needs a SnackbarProvider.');
  return messenger;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  stage: { pointerEvents: 'box-none' },
  // Clear of the tab bar and of a floating or pinned button.
  wrapper: { bottom: 136, alignItems: 'center' },
  bar: { maxWidth: FORM_WIDTH, width: '92%' },
  passive: { pointerEvents: 'none' },
});
