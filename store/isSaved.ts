/** Resolves to whether a mutation succeeded. The app reports a failure in a toast. */
export async function isSaved(mutation: Promise<{ error?: unknown }>): Promise<boolean> {
  const { error } = await mutation;
  return error === undefined;
}
