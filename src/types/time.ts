/** A calendar day, `YYYY-MM-DD`. It never shifts with the time zone. */
export type Day = string;

/** Milliseconds since the epoch. */
export type Instant = number;

export type Clock = () => Instant;
