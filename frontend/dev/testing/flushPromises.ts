/** Resolves after every pending promise callback. It needs the real `setImmediate`. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
