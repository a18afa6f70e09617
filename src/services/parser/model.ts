/** A language model on the phone. Nothing it says is trusted until checked. */
export interface OnDeviceParser {
  isAvailable(): Promise<boolean>;
  /** Should resolve to a `ParseRecord`, but may be anything, or late. */
  parse(text: string): Promise<unknown>;
}
