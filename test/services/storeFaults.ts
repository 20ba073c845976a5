/** Calls `run` while every read of `store` throws, and returns its result. Writes still succeed. */
export function runWithFailingReads(store, run) {
  const getString = jest.spyOn(store, 'getString').mockImplementation(key => {
    throw new Error(`Cannot read key "${key}"`);
  });
  try {
    return run();
  } finally {
    getString.mockRestore();
  }
}
