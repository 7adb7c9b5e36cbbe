import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { read } from '../core/db.js';
import { userRef } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';
import { connectionRef } from './refs.js';

const TROUBLE = {
  reconnect: (name) => `${name} no longer lets Faxwren in. Reconnect it here:`,
  fix: (name) => `One of your rules can no longer write to ${name}. See what to fix here:`,
};

export const queueAlert = (ctx, tx, { id, userId }, remedy) =>
  enqueue(ctx, tx, { type: 'alertAboutTool', userId, data: { connectionId: id, remedy } });

/** Nobody watches a dashboard all day, so held pushes are also announced by mail. */
export async function alertAboutTool(ctx, { userId, data: { connectionId, remedy } }) {
  const [user, connection] = await Promise.all([
    read(userRef(ctx, userId)),
    read(connectionRef(ctx, connectionId)),
  ]);
  if (!user?.email || !connection) return;
  const { name } = TOOLS[connection.tool];
  await ctx.mailer.send({
    to: user.email,
    subject: `Your pushes to ${name} are on hold`,
    text: [
      TROUBLE[remedy](name),
      `${ctx.settings.appUrl}/integrations`,
      'Your faxes are safe in Faxwren. Waiting pushes go out as soon as this is fixed.',
    ].join('\n\n'),
  });
}
