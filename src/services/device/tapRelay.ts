type TapListener = (itemId: string) => void;

export interface TapRelay {
  tap: TapListener;
  onTap: (listener: TapListener) => () => void;
}

/** Holds the latest tap until the app is ready to open its item. */
export function createTapRelay(): TapRelay {
  let listener: TapListener | null = null;
  let held: string | null = null;

  function tap(itemId: string): void {
    held = listener ? null : itemId;
    listener?.(itemId);
  }

  return {
    tap,
    onTap(next) {
      listener = next;
      if (held !== null) {
        tap(held);
      }
      return () => {
        listener = null;
      };
    },
  };
}
