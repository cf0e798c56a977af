import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useToggleTask } from '@/hooks/useToggleTask';
import type { Task } from '@/types/checklist';

const noTaskIds: ReadonlySet<string> = new Set();

interface ToggledTasks {
  toggledTaskIds: ReadonlySet<string>;
  toggleTask: (task: Task) => void;
}

/** Tracks the tasks toggled while the screen has focus. Their rows stay, so that a tick can be undone. */
export function useToggledTasks(): ToggledTasks {
  const toggleStoredTask = useToggleTask();
  const [toggledTaskIds, setToggledTaskIds] = useState(noTaskIds);
  useFocusEffect(useCallback(() => () => setToggledTaskIds(noTaskIds), []));

  const toggleTask = useCallback(
    (task: Task) => {
      setToggledTaskIds((taskIds) => new Set(taskIds).add(task.id));
      void toggleStoredTask(task);
    },
    [toggleStoredTask],
  );

  return { toggledTaskIds, toggleTask };
}
