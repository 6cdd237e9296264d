import type { Command } from 'commander';

export const pricesCommands: Command[] = [];
