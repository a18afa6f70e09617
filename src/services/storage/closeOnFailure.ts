export interface Closable {
  close: () => Promise<void>;
}

/** What could not be opened whole is let go, so that it can be tried again. */
export async function closeOnFailure<T>(
  resource: Closable,
  open: () => Promise<T>,
): Promise<T> {
  try {
    return await open();
  } catch (error) {
    await resource.close().catch(() => undefined);
    throw error;
  }
}
