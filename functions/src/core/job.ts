import type { ServerContext } from './context';

/** Runs every minute, at least once and possibly concurrently, so it must be idempotent. */
export type Job = (context: ServerContext) => Promise<void>;
