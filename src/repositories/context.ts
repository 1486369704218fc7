import type { Database } from '@/db/database';
import type { EntityName, User } from '@/domain/entities';
import type { Clock } from '@/platform/services';

import { clearPartCache } from './replica/partCache';

/** The names by which a query subscribes to writes. */
export type TableName =
  | EntityName
  | 'company'
  | 'user'
  | 'pendingChange'
  | 'notSent'
  | 'file'
  | 'draft'
  | 'preference'
  | 'syncState';

export interface TransactionManager {
  run<Result>(callback: () => Result): Result;
  /** Records that the open transaction wrote to `table`. */
  markChanged(table: TableName): void;
  /** Calls `listener` after each commit that wrote to a table. Returns the unsubscribe function. */
  subscribe(listener: (tables: ReadonlySet<TableName>) => void): () => void;
  /** Returns a number that grows with each commit that wrote to one of `tables`. */
  getRevision(tables: readonly TableName[]): number;
}

/** What a write needs: the account's database, its user, and the sources of time and ids. */
export interface RepositoryContext {
  database: Database;
  user: Pick<User, 'id' | 'companyId'>;
  clock: Clock;
  createId(): string;
  transactions: TransactionManager;
}

export function createRepositoryContext(
  options: Omit<RepositoryContext, 'transactions'>,
): RepositoryContext {
  return { ...options, transactions: createTransactionManager(options.database) };
}

/**
 * Runs `callback` in one transaction, or as part of the open one, and notifies subscribers after
 * the outermost commit. An error at any depth rolls everything back. The type rejects an
 * asynchronous callback, whose writes would escape the transaction.
 */
export function runTransaction<Result>(
  context: RepositoryContext,
  callback: () => Result extends PromiseLike<unknown> ? never : Result,
): Result {
  return context.transactions.run<Result>(callback);
}

interface OpenTransaction {
  changedTables: Set<TableName>;
  failure?: { error: unknown };
}

function createTransactionManager(database: Database): TransactionManager {
  const listeners = new Set<(tables: ReadonlySet<TableName>) => void>();
  const revisions = new Map<TableName, number>();
  let openTransaction: OpenTransaction | null = null;

  function runInside<Result>(transaction: OpenTransaction, callback: () => Result): Result {
    try {
      const result = callback();
      if (transaction.failure) throw transaction.failure.error;
      return result;
    } catch (error) {
      transaction.failure ??= { error };
      throw error;
    }
  }

  function commit<Result>(transaction: OpenTransaction, callback: () => Result): Result {
    openTransaction = transaction;
    try {
      return database.transaction(() => runInside(transaction, callback));
    } catch (error) {
      clearPartCache(database);
      // On a full disk SQLite rolls back by itself, and the failing ROLLBACK would hide the cause.
      throw transaction.failure?.error ?? error;
    } finally {
      openTransaction = null;
    }
  }

  return {
    run(callback) {
      if (openTransaction) return runInside(openTransaction, callback);
      const changedTables = new Set<TableName>();
      const result = commit({ changedTables }, callback);
      changedTables.forEach((table) => revisions.set(table, (revisions.get(table) ?? 0) + 1));
      if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
      return result;
    },
    markChanged(table) {
      if (!openTransaction) throw new Error(`A write to ${table} requires runTransaction`);
      openTransaction.changedTables.add(table);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: (tables) => tables.reduce((sum, table) => sum + (revisions.get(table) ?? 0), 0),
  };
}
