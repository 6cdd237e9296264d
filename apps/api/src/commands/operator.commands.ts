import { Command } from 'commander';
import { orThrow } from '#lib/refusal';
import { issueRecoveryCode } from '#service/account/recovery.service';
import { audit } from '#service/audit/audit.service';
import { setRole } from '#service/auth/users.service';
import { withContext } from './with-context';

export const operatorCommands = [
  new Command('migrate')
    .description("bring the database's schema up to date")
    .action(() =>
      withContext((_context, migrations) =>
        console.log(migrations.length ? `Ran ${migrations.join(', ')}.` : 'Already up to date.'),
      ),
    ),

  new Command('make-reviewer')
    .description('give a signed-up user the reviewer role')
    .argument('<email>')
    .option('--revoke', 'take the role away')
    .action((email: string, { revoke }: { revoke?: boolean }) =>
      withContext(async context => {
        const role = revoke ? 'customer' : 'reviewer';
        console.log(`@${orThrow(await setRole(context, email, role))} is now a ${role}.`);
      }),
    ),

  new Command('issue-recovery-code')
    .description('give a customer who has lost both password and code a way back, after 24 hours')
    .argument('<email>')
    .requiredOption('--note <text>', "who you are and how you checked them, for the reviewers' log")
    .action((email: string, { note }: { note: string }) =>
      withContext(async context => {
        const { recoveryCode, start } = orThrow(await issueRecoveryCode(context, email, note));
        console.log(recoveryCode);
        console.error(`It works from ${start}, unless the customer stops it.`);
      }),
    ),

  new Command('audit').description('recompute the books from the entries').action(() =>
    withContext(async context => {
      console.error('Checking every entry…');
      const { ok, problems } = await audit(context);
      console.log(ok ? 'The books are in order.' : problems.join('\n'));
      if (!ok)
        throw new Error(
          `The audit found ${problems.length} ${problems.length === 1 ? 'problem' : 'problems'}.`,
        );
    }),
  ),
];
