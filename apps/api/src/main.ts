#!/usr/bin/env node
import { Command } from 'commander';
import { bankCommands } from '#commands/bank.commands';
import { operatorCommands } from '#commands/operator.commands';
import { pricesCommands } from '#commands/prices.commands';
import { serveCommand } from '#commands/serve.command';
import { tokenCommands } from '#commands/token.commands';

// This path is right both from this file and from its bundle in ../dist.
const WEB_BUILD = new URL('../../mobile/dist', import.meta.url);

// `serve` is the default only if no command is named, or it would swallow a mistyped command.
const namesNoCommand = process.argv.slice(2).every(word => word.startsWith('-'));

const program = new Command('florin')
  .description('Florin, a multi-currency wallet. Settings come from the environment.')
  .addCommand(serveCommand(WEB_BUILD), { isDefault: namesNoCommand });

for (const command of [...operatorCommands, ...pricesCommands, ...bankCommands, ...tokenCommands]) {
  program.addCommand(command);
}

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(`florin: ${error.message || error.code}`);
  process.exitCode = 1;
});
