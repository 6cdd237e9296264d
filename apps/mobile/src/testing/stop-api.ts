export default () => (globalThis as any).server.stop();
