// The library throws on import where its native half is missing, so it loads on first use.
const load = async () => (await import('@react-native-clipboard/clipboard')).default;

export const copyText = async (text: string) => (await load()).setString(text);

export const pasteText = async () => (await load()).getString();
