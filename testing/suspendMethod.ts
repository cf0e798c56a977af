/** Holds calls to `object[methodName]` until `resume` is called. `called` resolves at the first call. */
export function suspendMethod(object: object, methodName: string) {
  const original = object[methodName];
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const called = new Promise<void>((resolveCalled) => {
    object[methodName] = async (...parameters: unknown[]) => {
      const result = await original(...parameters);
      resolveCalled();
      await resumed;
      return result;
    };
  });
  return { called, resume: () => resume() };
}
