import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's action bar, which the toast must not cover. */
  actionBarHeight: number;
}

const ToastStateContext = createContext<ToastState>({ toast: null, actionBarHeight: 0 });
const SetActionBarHeightContext = createContext<(height: number) => void>(() => undefined);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetActionBarHeightContext value={setActionBarHeight}>
        <ToastStateContext value={{ toast, actionBarHeight }}>{children}</ToastStateContext>
      </SetActionBarHeightContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the app's one toast. Passing null hides it. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

export function useToastState(): ToastState {
  return use(ToastStateContext);
}

export function useSetActionBarHeight(): (height: number) => void {
  return use(SetActionBarHeightContext);
}
