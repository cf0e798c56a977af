export * from './checklists';
export * from './members';
export * from './points';
export * from './rooms';
export * from './safety';
