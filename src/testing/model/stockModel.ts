/**
 * The stock rules at their plainest, to hold the app against. It shares no
 * code with the app, not even the limits or the date arithmetic.
 */

export interface Lot {
  name: string;
  /** In hundredths. */
  quantity: number;
  placeId: string;
  date: string | null;
  createdAt: number;
}

export const ITEM_LIMIT = 1000;
const UNDO_MS = 10_000;

function daysAfter(time: number, days: number): number {
  const date = new Date(time);
  return date.setDate(date.getDate() + days);
}

export class StockModel {
  lots: Lot[] = [];
  /** When each item in the history was used up. */
  usedUp: number[] = [];
  leadDays = 1;
  reminderHour = 9;
  private scheduledAt: number;
  private last: {lots: Lot[]; usedUp: number[]; at: number} | null = null;

  constructor(public now: number) {
    this.scheduledAt = now;
  }

  /** The local day that many days from today. */
  day(offset: number): string {
    const date = new Date(daysAfter(this.now, offset));
    const utc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
    return new Date(utc).toISOString().slice(0, 10);
  }

  /** False, and nothing changes, when that would pass the limit. */
  change(lots: Lot[]): boolean {
    const left = lots.filter(lot => lot.quantity > 0);
    if (left.length > ITEM_LIMIT) {
      return false;
    }
    this.last = {lots: this.lots, usedUp: this.usedUp, at: this.now};
    this.usedUp = [
      ...this.usedUp,
      ...lots.slice(left.length).map(() => this.now),
    ];
    this.lots = left;
    this.scheduledAt = this.now;
    return true;
  }

  add(...lots: Omit<Lot, 'createdAt'>[]): boolean {
    return this.change([
      ...this.lots,
      ...lots.map(lot => ({...lot, createdAt: this.now})),
    ]);
  }

  edit(target: Lot, patch: Partial<Lot>): void {
    this.change(
      this.lots.map(lot => (lot === target ? {...lot, ...patch} : lot)),
    );
  }

  /** From lots of one name in one place: earliest date first, undated last. */
  takeByName({name, placeId}: Lot, amount: number): void {
    const lots = this.lots.map(lot => ({...lot}));
    let wanted = amount;
    lots
      .filter(lot => lot.name === name && lot.placeId === placeId)
      .sort(
        (a, b) =>
          (a.date ?? '9999').localeCompare(b.date ?? '9999') ||
          a.createdAt - b.createdAt,
      )
      .forEach(lot => {
        const taken = Math.min(wanted, lot.quantity);
        lot.quantity -= taken;
        wanted -= taken;
      });
    this.change(lots);
  }

  split(target: Lot, placeId: string, quantity: number): boolean {
    return this.change([
      ...this.lots.map(lot =>
        lot === target ? {...lot, quantity: lot.quantity - quantity} : lot,
      ),
      {...target, placeId, quantity, createdAt: this.now},
    ]);
  }

  undo(): boolean {
    if (!this.last || this.now - this.last.at > UNDO_MS) {
      return false;
    }
    ({lots: this.lots, usedUp: this.usedUp} = this.last);
    this.last = null;
    this.scheduledAt = this.now;
    return true;
  }

  setTiming(leadDays: number, reminderHour: number): void {
    if (leadDays !== this.leadDays || reminderHour !== this.reminderHour) {
      Object.assign(this, {leadDays, reminderHour, scheduledAt: this.now});
    }
  }

  /** A launch, or a return from the background. */
  reopen(): void {
    this.last = null;
    this.usedUp = this.history();
    this.scheduledAt = this.now;
  }

  history(): number[] {
    const start = daysAfter(this.now, -30);
    return this.usedUp.filter(time => time >= start);
  }

  /** For each lot, when its reminder is due; null when it gets none. */
  reminderTimes(): (number | null)[] {
    const end = daysAfter(this.scheduledAt, 60);
    const times = new Map<string | null, number>();
    for (const date of new Set(this.lots.flatMap(lot => lot.date ?? []))) {
      const [year, month, day] = date.split('-').map(Number);
      const time = new Date(
        year!,
        month! - 1,
        day! - this.leadDays,
        this.reminderHour,
      ).getTime();
      if (time > this.scheduledAt && time <= end) {
        times.set(date, time);
      }
    }
    return this.lots.map(({date}) => times.get(date) ?? null);
  }
}
