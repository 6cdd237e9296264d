import type { Command } from 'commander';

export const bankCommands: Command[] = [];
