/** The needle is not empty, and has no line break. */
type Scan<T> = (
  needle: string,
  visit: (record: T, offset: number) => void,
) => void;

/**
 * Visits, in order, each record whose line holds a needle. The lines are
 * joined, since on Hermes one `indexOf` over all of them costs a fifth of one
 * call for each.
 */
export function lineScanner<T>(
  records: readonly T[],
  lineOf: (record: T) => string,
): Scan<T> {
  const lines = records.map(lineOf);
  const page = lines.join('\n');
  let length = 0;
  const ends = lines.map(line => (length += line.length + 1));

  return (needle, visit) => {
    let index = 0;
    let at = page.indexOf(needle);
    while (at >= 0) {
      while ((ends[index] as number) <= at) {
        index++;
      }
      visit(records[index] as T, at - (ends[index - 1] ?? 0));
      at = page.indexOf(needle, ends[index]);
    }
  };
}
