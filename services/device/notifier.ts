export interface Notifier {
  placeholder?: never;
}

export function createNotifier(): Notifier {
  return {};
}
