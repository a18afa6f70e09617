import SQLite from 'react-native-sqlite-storage';
import type {SqlDriver} from './driver';

SQLite.enablePromise(true);

export async function openDriver(): Promise<SqlDriver> {
  // On iOS, `default` is the one location that is left out of cloud backup.
  const database = await SQLite.openDatabase({
    name: 'gotgan.db',
    location: 'default',
  });
  return {
    async execute(sql, params = []) {
      const [result] = await database.executeSql(sql, [...params]);
      return result.rows.raw();
    },
    close: () => database.close(),
  };
}
