import Constants from 'expo-constants';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

// Without secure_delete, deleted text stays in the file until its space is reused.
const SET_UP = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, text TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS moved (key TEXT PRIMARY KEY NOT NULL);`;

// iOS backs up expo-sqlite's own folder, Documents/SQLite, and only native code can exempt one. AsyncStorage exempts
// its folder on first use, so the database lives there. It must be a URL: expo-sqlite mangles a space in a plain path.
function directory() {
  if (Platform.OS !== 'ios') return defaultDatabaseDirectory;
  const folder = `Library/Application Support/${Constants.expoConfig.ios.bundleIdentifier}/RCTAsyncLocalStorage_V1`;
  return new URL(`../${folder}`, `file://${defaultDatabaseDirectory}`).href;
}

export async function openDatabase() {
  const database = await openDatabaseAsync('rhyme-search.db', {}, directory());
  await database.execAsync(SET_UP);
  return database;
}

/** Unlike `withTransactionAsync`, this keeps the cause when SQLite has rolled back by itself, as on a full disk. */
export async function inTransaction(database, work) {
  try {
    await database.execAsync('BEGIN IMMEDIATE');
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
