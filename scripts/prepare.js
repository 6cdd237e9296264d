import { existsSync } from 'node:fs';
import { run } from './workspace.js';

// An install from a git address runs this script but never `prepack`, so it has to build here.
const isBeingInstalledElsewhere =
  (process.env.npm_config_local_prefix ?? process.cwd()) !== process.cwd();

if (isBeingInstalledElsewhere) run('turbo run build');
else if (existsSync('node_modules/husky') && existsSync('.git')) (await import('husky')).default();
