import type { Command } from 'commander';

export const tokenCommands: Command[] = [];
