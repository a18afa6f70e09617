import type {OnDeviceParser} from '../services/parser/model';

interface CannedModel extends OnDeviceParser {
  available: boolean;
  asked: string[];
}

/** Gives each message its answer: a record, junk, or a promise to be late. */
export function createCannedModel(
  answers: Record<string, unknown> = {},
): CannedModel {
  return {
    available: true,
    asked: [],
    async isAvailable() {
      return this.available;
    },
    async parse(text) {
      this.asked.push(text);
      if (!(text in answers)) {
        throw new Error('Failed to generate output');
      }
      return answers[text];
    },
  };
}
