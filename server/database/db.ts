import type { Database, Statement } from 'better-sqlite3';

/** Plain SQL, with each statement prepared once. */
export interface Db {
  get<Row>(sql: string, ...params: unknown[]): Row | undefined;
  all<Row>(sql: string, ...params: unknown[]): Row[];
  /** Answers with the number of rows changed. */
  run(sql: string, ...params: unknown[]): number;
  /** Inside another transaction this is a savepoint. */
  transaction<Result>(work: () => Result): Result;
  connection: Database;
}

export function createDb(connection: Database): Db {
  const statements = new Map<string, Statement>();
  const atomically = connection.transaction((work: () => unknown) => work());

  function prepared(sql: string): Statement {
    let statement = statements.get(sql);
    if (!statement) statements.set(sql, (statement = connection.prepare(sql)));
    return statement;
  }

  return {
    get: <Row>(sql: string, ...params: unknown[]) =>
      prepared(sql).get(...params) as Row | undefined,
    all: <Row>(sql: string, ...params: unknown[]) =>
      prepared(sql).all(...params) as Row[],
    run: (sql, ...params) => prepared(sql).run(...params).changes,
    transaction: <Result>(work: () => Result) =>
      atomically.immediate(work) as Result,
    connection,
  };
}

/** The disk or the file is at fault, not the request. */
export function isStorageFault(error: unknown): boolean {
  return /^SQLITE_(FULL|READONLY|IOERR|CANTOPEN|BUSY|CORRUPT)/.test(
    (error as NodeJS.ErrnoException | null)?.code ?? ''
  );
}
