import { audit, systemCaller } from '../audit/record.js';
import { read } from '../core/db.js';
import { queueAlert } from './alerts.js';
import { connectionRef, grantRef } from './refs.js';

/** Records that the vendor refused this version of a grant. The connection and its rules stay. */
export function markSignedOut(ctx, { id, version }) {
  return ctx.db.transaction(
    async (tx) => {
      const grant = await read(grantRef(ctx, id), tx);
      const connection = await read(connectionRef(ctx, id), tx);
      if (!connection || grant?.version !== version || grant.refused) return;
      tx.update(grantRef(ctx, id), { refused: true, renewIdleAt: null });
      tx.update(connectionRef(ctx, id), { status: 'signed_out' });
      audit(ctx, systemCaller(connection.userId), 'connection.signed_out', { subjectId: id }, tx);
      queueAlert(ctx, tx, connection, 'reconnect');
    },
    { lock: id },
  );
}
