import type { BackupProblem, Failure } from '@/types/result';
import { formatCount } from './text';

export interface FailureDescription {
  /** What happened. */
  title: string;
  /** What the user can do about it. */
  message?: string;
}

const textByBackupProblem: Record<BackupProblem, string> = {
  invalidValue: 'A value is missing or isn’t allowed',
  duplicateValue: 'A record appears twice',
  missingReference: 'A record points to one that isn’t in the file',
};

function formatRetryDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
}

export function describeFailure(failure: Failure): FailureDescription {
  switch (failure.kind) {
    case 'connection':
      return { title: 'Needs a connection', message: 'Nothing is lost. Try again when you’re back online.' };
    case 'rateLimited':
      return {
        title: 'That’s the limit for now',
        message: `Try again in ${formatRetryDelay(failure.retryAfterSeconds)}.`,
      };
    case 'invalidSession':
    case 'staleSession':
      return { title: 'Please sign in again', message: 'Everything on this phone is still here.' };
    case 'differentAccount':
      return {
        title: 'That’s a different account',
        message: 'Use the one you signed in with on this phone.',
      };
    case 'platformSignIn':
      return { title: 'That sign-in didn’t finish', message: 'Check your connection, then try again.' };
    case 'rejected':
      return { title: failure.message };
    case 'invalidOutput':
      return { title: 'That didn’t work', message: 'We couldn’t use the AI’s answer this time.' };
    case 'unsafeOutput':
      return {
        title: 'We couldn’t find a safe recipe',
        message: 'None passed our checks, so we haven’t shown one.',
      };
    case 'noRoom':
      return {
        title: "We couldn't see a room — try a wider photo",
        message: 'Stand in the doorway, with the light on.',
      };
    case 'cameraDenied':
      return {
        title: 'Camera access is off',
        message: 'Allow the camera in Settings to take a photo, or choose one from your library.',
      };
    case 'photoUnreadable':
      return {
        title: 'We couldn’t open that photo',
        message: 'Try another, and check your phone has free space.',
      };
    case 'photoMissing':
      return { title: 'That photo is no longer on this phone', message: 'Take a new one to get your list.' };
    case 'storage':
      return { title: 'That didn’t save', message: 'Check your phone has free space, then try again.' };
    case 'backupUnreadable':
      return { title: 'We couldn’t open that file', message: 'Save it to this phone, then choose it again.' };
    case 'backupTooLarge':
      return {
        title: 'That file is too large',
        message: `A backup can be up to ${failure.maxMegabytes} MB.`,
      };
    case 'backupForeign':
      return {
        title: 'That isn’t a Roomglint backup',
        message:
          'Look for a file whose name starts with “roomglint-backup”. If you edited it, save it as UTF-8.',
      };
    case 'backupTruncated':
      return {
        title: 'That backup is cut off or damaged',
        message: 'Copy it to this phone again, or choose another.',
      };
    case 'backupTooNew':
      return { title: 'That backup is from a newer Roomglint', message: 'Update the app, then try again.' };
    case 'backupInvalid':
      return {
        title: 'That backup has a mistake in it',
        message: `${textByBackupProblem[failure.problem]}, at ${failure.path}.`,
      };
    case 'settingsNotRestored':
      return {
        title: 'Your records are back, but not your settings',
        message: 'Check your phone has free space, then restore again.',
      };
    case 'cancelled':
      return { title: 'Not sent', message: 'You can try again whenever you like.' };
  }
}
