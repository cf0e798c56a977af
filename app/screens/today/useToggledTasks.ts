import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useToggleTask } from '@/hooks/useToggleTask';
import type { Task } from '@/types/checklist';

const noTasks: Task[] = [];

interface ToggledTasks {
  toggledTaskIds: ReadonlySet<string>;
  lastToggledChecklistId: string | undefined;
  toggleTask: (task: Task) => void;
}

/** Tracks the tasks toggled while the screen has focus. Their rows stay, so that a tick can be undone. */
export function useToggledTasks(): ToggledTasks {
  const toggleStoredTask = useToggleTask();
  const [toggledTasks, setToggledTasks] = useState(noTasks);
  useFocusEffect(useCallback(() => () => setToggledTasks(noTasks), []));

  const toggleTask = useCallback(
    (task: Task) => {
      setToggledTasks((tasks) => [...tasks, task]);
      void toggleStoredTask(task);
    },
    [toggleStoredTask],
  );

  return {
    toggledTaskIds: new Set(toggledTasks.map((task) => task.id)),
    lastToggledChecklistId: toggledTasks.at(-1)?.checklistId,
    toggleTask,
  };
}
