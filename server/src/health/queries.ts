import { defineStatement } from '../db/statement.js';

/** Fails if PostgreSQL is unreachable or the database has not been migrated. */
export const checkDatabase = defineStatement('SELECT FROM data_version');
