import { installIfNeeded, run } from './workspace.js';

installIfNeeded();
run(process.argv.slice(2).join(' '));
