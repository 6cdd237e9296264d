import { existsSync } from 'node:fs';

if (existsSync('node_modules/husky') && existsSync('.git')) (await import('husky')).default();
