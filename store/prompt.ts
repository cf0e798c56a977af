import { addListener, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { clearSession } from './session/sessionSlice';
import type { AppThunk } from './types';

/** A question that a thunk asks the user before it can continue. */
type PromptKind = 'aiConsent' | 'signIn';

interface PromptState {
  activeKind: PromptKind | null;
}

const initialState: PromptState = { activeKind: null };

export const promptSlice = createSlice({
  name: 'prompt',
  initialState,
  reducers: {
    openPrompt: (_state, action: PayloadAction<PromptKind>) => ({ activeKind: action.payload }),
    acceptPrompt: () => initialState,
    dismissPrompt: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const { acceptPrompt, dismissPrompt } = promptSlice.actions;

/** Shows the prompt, and resolves to whether the user accepted it. */
export function showPrompt(kind: PromptKind): AppThunk<boolean> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      // An answer applies to one kind of prompt only.
      if (getState().prompt.activeKind !== kind) dispatch(dismissPrompt());
      dispatch(promptSlice.actions.openPrompt(kind));
      dispatch(
        addListener({
          matcher: isAnyOf(acceptPrompt, dismissPrompt, clearSession),
          effect: (action, listener) => {
            listener.unsubscribe();
            resolve(acceptPrompt.match(action));
          },
        }),
      );
    });
}
