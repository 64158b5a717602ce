// The native half of expo-sqlite, after its SQLiteModule.swift and SQLiteModule.kt, over a real SQLite in memory.
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

const DEFAULT_DIRECTORIES = {
  ios: '/var/mobile/Containers/Data/Application/1F2E/Documents/SQLite',
  android: '/data/data/app.rhymesearch/files/SQLite',
};

// Compiled on the spot, so that opening a database never waits on a real timer.
function instantiateWasm(imports, done) {
  const module = new WebAssembly.Module(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
  done(new WebAssembly.Instance(module, imports), module);
}

/** `databases` holds each open one by its path. `fails(sql)` picks the statements that meet an I/O error. */
export const sqlite = { databases: new Map(), fails: () => false };

function run(sql, work) {
  try {
    if (sqlite.fails(sql)) throw new Error('disk I/O error');
    return work();
  } catch (error) {
    throw Object.assign(new Error(`Calling a function has failed\n→ Caused by: ${error.message}`), {
      code: 'ERR_INTERNAL_SQLITE_ERROR',
    });
  }
}

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  get database() {
    return sqlite.databases.get(this.path);
  }
  async initAsync() {
    const { Database } = await initSqlJs({ instantiateWasm });
    if (!this.database) sqlite.databases.set(this.path, new Database());
  }
  async execAsync(sql) {
    run(sql, () => this.database.run(sql));
  }
  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.database.prepare(sql) });
  }
}

class NativeStatement {
  nextRow() {
    return run(this.sql, () => (this.prepared.step() ? this.prepared.get() : null));
  }
  async runAsync({ database }, parameters) {
    this.prepared.bind(Object.values(parameters));
    return { firstRowValues: this.nextRow() ?? [], changes: database.getRowsModified(), lastInsertRowId: 0 };
  }
  async getAllAsync() {
    const rows = [];
    for (let row = this.nextRow(); row; row = this.nextRow()) rows.push(row);
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

export const nativeSqlite = {
  defaultDatabaseDirectory: DEFAULT_DIRECTORIES[Platform.OS],
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
