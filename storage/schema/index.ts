export * from './checklists';
export * from './members';
export * from './pauses';
export * from './points';
export * from './rooms';
export * from './routines';
export * from './safety';
