import type {RefusalReason} from '../types/refusal';

/** A rule said no, and nothing changed. Any other error is a fault. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
    this.name = 'Refusal';
  }
}
