import Database from 'better-sqlite3';
import {NativeModules} from 'react-native';
import type {SqlValue} from '../services/storage/driver';

interface Request {
  qid: number;
  sql: string;
  params: SqlValue[];
}

export interface NativeSqlite {
  /** The phone's file. It outlives a close, so the app can be relaunched. */
  database: Database.Database;
  /** Statements that match fail, until this is called with null. */
  failOn(pattern: RegExp | null): void;
}

/** Android binds by type only in a write; elsewhere all values are text. */
function boundAsOnAndroid({sql, params}: Request): unknown[] {
  if (/^\s*(insert|update|delete)\s/i.test(sql)) {
    return params.map(value =>
      Number.isInteger(value) ? BigInt(Number(value)) : value,
    );
  }
  return params.map(value => String(value ?? ''));
}

/**
 * Gives the phone an empty database. Only the native half of the binding is
 * replaced, so its own JavaScript runs against real SQLite.
 */
export function installNativeSqlite(): NativeSqlite {
  const database = new Database(':memory:');
  let failing: RegExp | null = null;

  const run = (request: Request): object => {
    if (failing?.test(request.sql)) {
      throw new Error('disk I/O error');
    }
    const statement = database.prepare(request.sql);
    const params = boundAsOnAndroid(request);
    return statement.reader
      ? {rows: statement.all(params)}
      : {rowsAffected: statement.run(params).changes};
  };
  const answer = (request: Request): object => {
    const {qid} = request;
    try {
      return {qid, type: 'success', result: run(request)};
    } catch (error) {
      return {qid, type: 'error', result: {message: (error as Error).message}};
    }
  };

  NativeModules.SQLite = {
    open: (_options: object, done: () => void) => queueMicrotask(done),
    close: (_options: object, done: () => void) => queueMicrotask(done),
    backgroundExecuteSqlBatch: (
      {executes}: {executes: Request[]},
      done: (results: object[]) => void,
    ) => done(executes.map(answer)),
  };
  return {
    database,
    failOn(pattern) {
      failing = pattern;
    },
  };
}
