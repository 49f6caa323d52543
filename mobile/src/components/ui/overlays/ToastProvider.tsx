import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../../device';
import { useErrorMessage } from '../../../i18n';
import { Toast, type ToastContent } from './Toast';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 90;
const ACTION_DURATION_MS = 3000;

interface ToastActions {
  showToast(
    message: string,
    options?: Partial<Omit<ToastContent, 'message'>>,
  ): void;
  /** Shows the translated text for any thrown value. */
  showError(error: unknown): void;
}

const ToastContext = createContext<ToastActions | null>(null);

function getDurationMs({ message, action }: ToastContent): number {
  const readingMs = Math.max(
    MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS,
  );
  return action ? readingMs + ACTION_DURATION_MS : readingMs;
}

/** Shows one toast at a time over its children. Mount it outside SheetProvider. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { haptics } = useDevice();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const getErrorMessage = useErrorMessage();
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, { kind = 'success', action } = {}) =>
        setToast({ message, kind, action }),
      showError: error =>
        setToast({ message: getErrorMessage(error), kind: 'error' }),
    }),
    [getErrorMessage],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== 'info') {
      haptics.playEffect(toast.kind);
    }
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) {
    throw new Error('useToast must be called inside a ToastProvider');
  }
  return actions;
}
