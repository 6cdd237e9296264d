// Both reject over plain http away from localhost, and when the user says no.
export const copyText = async (text: string) => navigator.clipboard.writeText(text);

export const pasteText = async () => navigator.clipboard.readText();
