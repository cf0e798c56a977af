import { useRef } from 'react';
import { useToggleTask } from '@/hooks/useToggleTask';
import type { Task } from '@/types/checklist';

/** The next task's Done button replaces the previous one, so a double tap would complete both. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function useCompleteTask(): (task: Task) => void {
  const toggleTask = useToggleTask();
  const lastCallTimeRef = useRef(-Infinity);

  return (task) => {
    if (performance.now() - lastCallTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallTimeRef.current = performance.now();
    void toggleTask(task);
  };
}
