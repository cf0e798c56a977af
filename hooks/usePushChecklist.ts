import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

/**
 * Returns a function that opens a checklist from any screen. `navigate` would replace another checklist
 * that is on top, and discard the input in its sheets.
 */
export function usePushChecklist(): (checklistId: string) => void {
  const container = use(NavigationContainerRefContext);
  return (checklistId) => {
    const { name, params = {} } = container?.getCurrentRoute() ?? {};
    const isOpen = name === 'Checklist' && 'checklistId' in params && params.checklistId === checklistId;
    if (!isOpen) container?.dispatch(StackActions.push('Checklist', { checklistId }));
  };
}
