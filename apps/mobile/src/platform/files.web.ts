import { getDocumentAsync } from 'expo-document-picker';
import { copyText } from './clipboard';
import type { OutgoingFile, PickedFile, Printable } from './files.types';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mediaType, content }: OutgoingFile) {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const sharePrinted = async ({ name, pdf }: Printable) =>
  shareFile({ name, mediaType: 'application/pdf', content: await pdf() });

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await copyText(message);
  return 'copied';
}

export async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets ?? [];
  if (!picked?.file) return null;
  return { name: picked.name, bytes: new Uint8Array(await picked.file.arrayBuffer()) };
}
