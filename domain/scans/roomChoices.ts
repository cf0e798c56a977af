import { isSameName } from '@/domain/text';

const SUGGESTED_ROOM_NAMES = ['Kitchen', 'Bathroom', 'Bedroom', 'Living room'];

/** Returns the room names to offer: saved ones, suggestions while those are few, and the selected one. */
export function getRoomChoices(savedNames: string[], selectedName: string): string[] {
  const suggestions = SUGGESTED_ROOM_NAMES.filter(
    (name) => !savedNames.some((saved) => isSameName(saved, name)),
  );
  const suggestionCount = Math.max(0, SUGGESTED_ROOM_NAMES.length - savedNames.length);
  const names = [...savedNames, ...suggestions.slice(0, suggestionCount)];
  const isListed = selectedName === '' || names.some((name) => isSameName(name, selectedName));
  return isListed ? names : [...names, selectedName];
}
