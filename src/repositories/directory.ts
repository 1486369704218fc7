/** Users and companies, which the device only reads. */
import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { companies, users } from '@/db/schema';
import { cacheStatements, prepareUpsert } from '@/db/statements';
import type { Company, User } from '@/domain/entities';

import { runTransaction, type RepositoryContext } from './context';

const getStatements = cacheStatements((database) => ({
  selectUser: database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare(),
  upsertUser: prepareUpsert(database, users, [users.id]),
  upsertCompany: prepareUpsert(database, companies, [companies.id]),
}));

export function getUser(database: Database, id: string): User | undefined {
  return getStatements(database).selectUser.get({ id });
}

export function listUsers(database: Database): User[] {
  return database.select().from(users).orderBy(users.displayName).all();
}

export function listCompanies(database: Database): Company[] {
  return database.select().from(companies).orderBy(companies.name).all();
}

export function storeUser(context: RepositoryContext, user: User): void {
  runTransaction(context, () => {
    getStatements(context.database).upsertUser.run(user);
    context.transactions.markChanged('user');
  });
}

export function storeCompany(context: RepositoryContext, company: Company): void {
  runTransaction(context, () => {
    getStatements(context.database).upsertCompany.run(company);
    context.transactions.markChanged('company');
  });
}
