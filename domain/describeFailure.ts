import type { Failure } from '@/types/result';
import { formatCount } from './text';

export interface FailureDescription {
  /** What happened. */
  title: string;
  /** What the user can do about it. */
  message?: string;
}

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
      return { title: 'Please sign in again', message: 'Everything on this phone is still here.' };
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
    case 'cancelled':
      return { title: 'Not sent', message: 'You can try again whenever you like.' };
  }
}
