export interface User {
  id: string;
  email: string | null;
}

export type SignInMethod = 'password' | 'apple' | 'google';

/** How far an unfinished account deletion has got. */
export type DeletionStage = 'started' | 'dataErased';

export interface Session {
  token: string;
  user: User;
  /** The server does not report this, so the phone records it at sign-in. */
  method: SignInMethod;
  /** Stored with the session, so that a deletion can resume after a restart. */
  deletionStage?: DeletionStage;
}
