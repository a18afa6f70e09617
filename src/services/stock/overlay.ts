import type {Revision} from '../../types/stock';

/** Pending revisions laid over a list of records, which is left untouched. */
export class Overlay<T extends {id: string}> {
  private readonly pending = new Map<string, Revision<T>>();

  constructor(private readonly base: readonly T[]) {}

  get(id: string): T | undefined {
    const revision = this.pending.get(id);
    return revision
      ? (revision.after ?? undefined)
      : this.base.find(record => record.id === id);
  }

  /** Revised records come last. */
  filter(matches: (record: T) => boolean): T[] {
    const found = this.base.filter(
      record => matches(record) && !this.pending.has(record.id),
    );
    this.pending.forEach(({after}) => {
      if (after && matches(after)) {
        found.push(after);
      }
    });
    return found;
  }

  /** A record revised twice keeps its first `before`. */
  revise(before: T | null, after: T | null): void {
    const id = (before ?? after)?.id;
    if (id !== undefined) {
      const first = this.pending.get(id) ?? {before};
      this.pending.set(id, {before: first.before, after});
    }
  }

  revisions(): Revision<T>[] {
    return [...this.pending.values()].filter(
      ({before, after}) => before || after,
    );
  }
}
