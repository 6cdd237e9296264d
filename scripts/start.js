import { installIfNeeded, run } from './workspace.js';

installIfNeeded();
run('turbo run build --output-logs=new-only');
// In this process, so that a signal to npm reaches the server.
await import('../apps/api/dist/florin.js');
