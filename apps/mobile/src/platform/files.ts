import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { withoutAutoLock, withoutAutoLockUntilCovered } from './auto-lock';
import type { OutgoingFile, PickedFile, Printable } from './files.types';
import { showSystemPage } from './system-page';

const A4 = { width: 595, height: 842 };
/** 14 mm, in points. Android takes its margins from the page's CSS, which iOS ignores. */
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

/** Saves a file and opens the share sheet on it. */
export async function shareFile({ name, mediaType, content }: OutgoingFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await withoutAutoLock(() =>
    showSystemPage(() => shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name })),
  );
}

export async function sharePrinted({ name, html }: Printable) {
  const printed = new File((await printToFileAsync({ html: await html(), ...A4, margins })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name, mediaType: 'application/pdf', content });
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await withoutAutoLockUntilCovered(() => showSystemPage(() => Share.share({ message })));
  return 'shared';
}

/** The file's bytes as saved, or null if the user picked none. */
export async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const pick = () => showSystemPage(() => getDocumentAsync({ type: mediaTypes }));
  const [picked] = (await withoutAutoLock(pick)).assets ?? [];
  return picked ? { name: picked.name, bytes: await new File(picked.uri).bytes() } : null;
}
