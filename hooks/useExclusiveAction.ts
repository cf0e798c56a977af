import { useRef, useState } from 'react';

interface ExclusiveAction {
  runAction: () => void;
  isRunning: boolean;
}

/** Ignores calls while the promise that `action` returned is pending, so that a double tap acts once. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  // The ref blocks a second call that arrives before the state update has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    updateIsRunning(true);
    void result.finally(() => updateIsRunning(false));
  }

  return { runAction, isRunning };
}
