/** For work that nobody waits for, and whose failure must not reach them. */
export function unawaited(work: Promise<unknown>): Promise<void> {
  return work.then(
    () => {},
    (error: unknown) => console.warn(error),
  );
}
