import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from './useStore';

/** Calls `listener` with each dispatched action that `matcher` accepts. `matcher` must be a constant. */
export function useActionListener<Action extends UnknownAction>(
  matcher: (action: unknown) => action is Action,
  listener: (action: Action) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(listener);

  useEffect(() => {
    const options = { matcher, effect: (action: Action) => handleAction(action) };
    dispatch(addListener(options));
    return () => void dispatch(removeListener(options));
  }, [dispatch, matcher]);
}
