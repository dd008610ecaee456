import { executeStatement, type Queryable } from '../../db/query.ts';
import type { RealtimeEvent } from './schemas.ts';

/** Inside a transaction, the event is sent only if that transaction commits. */
export async function publishRealtimeEvent(db: Queryable, event: RealtimeEvent): Promise<void> {
  await executeStatement(db, 'SELECT publish_realtime_event($1)', [JSON.stringify(event)]);
}
