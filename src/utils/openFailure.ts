/** The database is sound, but this copy of the app must not open it. */
export class OpenFailure extends Error {
  constructor(readonly reason: 'otherTab' | 'newerFormat') {
    super(reason);
    this.name = 'OpenFailure';
  }
}
