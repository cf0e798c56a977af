export type BackupProblem = 'invalidValue' | 'duplicateValue' | 'missingReference';

/** Every way in which a user action can fail. `describeFailure` has the text for each. */
export type Failure =
  | { kind: 'connection' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  | { kind: 'invalidSession' }
  /** The session is valid, but the action needs a recent sign-in. */
  | { kind: 'staleSession' }
  /** Another account answered the prompt to sign in again. */
  | { kind: 'differentAccount' }
  | { kind: 'platformSignIn' }
  /** The server refused the input, with a message for the user. */
  | { kind: 'rejected'; code: string; message: string }
  | { kind: 'invalidOutput' }
  /** A generated recipe broke a safety rule or used an avoided ingredient. */
  | { kind: 'unsafeOutput' }
  | { kind: 'noRoom' }
  | { kind: 'cameraDenied' }
  | { kind: 'photoUnreadable' }
  | { kind: 'photoMissing' }
  | { kind: 'storage' }
  | { kind: 'backupUnreadable' }
  | { kind: 'backupTooLarge'; maxMegabytes: number }
  | { kind: 'backupForeign' }
  | { kind: 'backupTruncated' }
  | { kind: 'backupTooNew' }
  /** `path` locates the value in the file, such as records.tasks[2].estMinutes. */
  | { kind: 'backupInvalid'; problem: BackupProblem; path: string }
  | { kind: 'settingsNotRestored' }
  /** The user dismissed a picker or a prompt, or signed out. */
  | { kind: 'cancelled' };

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };
