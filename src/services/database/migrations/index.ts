import { INITIAL_SCHEMA } from './001-initial-schema';

/** The script at index n upgrades `user_version` n to n + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
