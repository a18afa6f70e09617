import {parseMessage} from '.';
import {checkedReading} from './modelCheck';
import type {ParseContext, Reading} from './reading';

/** A language model on the phone. Nothing it says is trusted until checked. */
export interface OnDeviceParser {
  isAvailable(): Promise<boolean>;
  /** Should resolve to a `ParseRecord`, but may be anything, or late. */
  parse(text: string): Promise<unknown>;
}

export const MODEL_TIME_LIMIT_MS = 3000;

/** Null when the model is missing, fails or is too slow. */
function askModel(model: OnDeviceParser, message: string): Promise<unknown> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, MODEL_TIME_LIMIT_MS, null);
    model
      .isAvailable()
      .then(isAvailable => (isAvailable ? model.parse(message) : null))
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** The rules answer at once when they have read every word. Otherwise the model may help. */
export async function readMessage(
  message: string,
  context: ParseContext,
  model: OnDeviceParser | null,
): Promise<Reading> {
  const reading = parseMessage(message, context);
  if (!model || reading.unread.length === 0) {
    return reading;
  }
  return (
    checkedReading(await askModel(model, message), message, context, reading) ??
    reading
  );
}
