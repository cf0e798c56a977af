export interface PlatformAuth {
  placeholder?: never;
}

export function createPlatformAuth(): PlatformAuth {
  return {};
}
