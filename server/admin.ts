import { z } from 'zod';

import { resetRequestSchema } from '~/models/auth';
import { dateString, instant } from '~/models/records/fields';

import { readDatabaseUrl } from './config';
import { runMain } from './process';
import { openPostgresStore, type PostgresStore } from './store/postgres';

const USAGE = `Usage:
  npm run admin -- set-trial-end <email> <YYYY-MM-DD or ISO 8601 instant>
  npm run admin -- rotate-epoch`;

const commandSchema = z.union([
  z.tuple([z.literal('set-trial-end'), resetRequestSchema.shape.email, z.union([dateString, instant])]),
  z.tuple([z.literal('rotate-epoch')]),
]);

async function runCommand(store: PostgresStore, command: z.output<typeof commandSchema>): Promise<string> {
  if (command[0] === 'rotate-epoch') {
    await store.rotateEpochs(new Date());
    return 'The epoch has changed and every session has ended.';
  }
  const [, email, end] = command;
  const account = await store.findAccount('email', email);
  if (!account) throw new Error(`No account has the address ${email}`);
  const trialEndsAt = new Date(end);
  await store.withAccountLock(account.id, (transaction) => transaction.updateAccount({ trialEndsAt }));
  return `The trial of ${email} ends at ${trialEndsAt.toISOString()}.`;
}

runMain(async () => {
  const command = commandSchema.safeParse(process.argv.slice(2));
  if (!command.success) throw new Error(USAGE);
  const store = await openPostgresStore(readDatabaseUrl(process.env));
  const report = await runCommand(store, command.data).finally(() => store.close());
  process.stdout.write(`${report}\n`);
});
