import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar, type SnackbarKind } from '../components/common/Snackbar';

const VISIBLE_DURATION_MS = 4_000;

type ShowSnackbar = (text: string, kind?: SnackbarKind) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export const SnackbarProvider = ({ children }: { children: ReactNode }): JSX.Element => {
  const [message, setMessage] = useState<{ text: string; kind: SnackbarKind } | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((text, kind = 'success') => {
    setMessage({ text, kind });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && <Snackbar key={message.text} {...message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
};

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar was called outside SnackbarProvider');
  }
  return showSnackbar;
}
