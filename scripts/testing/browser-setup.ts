import { findPostgres } from '../programs/postgres'
import setUpPostgres from './postgres-setup'

/** Each browser test has a database of its own, which PostgreSQL makes in a tenth of the embedded engine's time. */
export default async function setUp(): Promise<(() => Promise<void>) | undefined> {
  return findPostgres() ? setUpPostgres() : undefined
}
