import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';

// A server's folder is deleted last of all, once the app has stopped writing.
const folder = globalThis.server?.dataDir ?? mkdtempSync(join(tmpdir(), 'hwmp-phone-'));
if (!globalThis.server) afterAll(() => rmSync(folder, { recursive: true }));

class NativeStatement {
  statement!: Database.Statement<unknown[], unknown[]>;
  private rows: unknown[][] = [];

  async runAsync(_database: unknown, values: Record<string, unknown>) {
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(Object.values(values));
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(Object.values(values));
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  stepAsync = async () => this.rows.shift();
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => undefined;
}

class NativeDatabase {
  private readonly connection: Database.Database;

  constructor(path: string) {
    // expo-sqlite sets no busy timeout either: a second writer fails at once.
    this.connection = new Database(path, { timeout: 0 });
    this.connection.pragma('synchronous = OFF');
  }

  initAsync = async () => undefined;
  closeAsync = async () => void this.connection.close();
  execAsync = async (sql: string) => void this.connection.exec(sql);
  prepareAsync = async (target: NativeStatement, sql: string) => {
    target.statement = this.connection.prepare(sql);
  };
}

export default {
  defaultDatabaseDirectory: folder,
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};
