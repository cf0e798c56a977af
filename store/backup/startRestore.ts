import { createAction } from '@reduxjs/toolkit';

/** State that refers to the records being replaced resets on this action. */
export const startRestore = createAction('backup/startRestore');
