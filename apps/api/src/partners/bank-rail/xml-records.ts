import { SaxesParser } from 'saxes';
import { MalformedFile } from '#lib/imports/import-file';
import { pacedBytes } from '#lib/concurrency/long-work';

export interface XmlElement {
  name: string;
  line: number;
  text: string;
  currency?: string;
  children: XmlElement[];
}

export type XmlReaders = Record<string, (element: XmlElement) => void | Promise<void>>;

// The parser builds text a piece at a time, which can take six times the memory of the text itself.
const MAX_CHARACTERS_BETWEEN_TAGS = 100_000;
const MAX_RECORD_CHARACTERS = 25_000_000;
const MAX_RECORD_ELEMENTS = 500_000;
const MAX_DEPTH = 40;

export function refuseAt({ line }: XmlElement, why: string): never {
  throw new MalformedFile(`Line ${line}: ${why}`);
}

const steps = new Map<string, string[]>();

/**
 * Finds the elements at a path. It uses plain loops, as a large statement calls it millions of
 * times.
 */
export function findAll(element: XmlElement | undefined, path: string) {
  if (!steps.has(path)) steps.set(path, path.split('/'));
  let found = element ? [element] : [];
  for (const name of steps.get(path) ?? []) {
    const next: XmlElement[] = [];
    for (const { children } of found)
      for (const child of children) if (child.name === name) next.push(child);
    if (next.length === 0) return next;
    found = next;
  }
  return found;
}

/** The text at the first of the paths that has any. */
export function textAt(element: XmlElement | undefined, ...paths: string[]) {
  for (const path of paths) for (const { text } of findAll(element, path)) if (text) return text;
  return undefined;
}

/**
 * Streams a document, handing each element at one of `readers`' paths over as a small tree.
 * Nothing outside those paths is kept.
 */
export async function readXmlRecords(
  source: AsyncIterable<Uint8Array>,
  namespace: RegExp,
  readers: XmlReaders,
) {
  const parser = new SaxesParser({ xmlns: true });
  const path: string[] = [];
  const open: XmlElement[] = [];
  const finished: { path: string; element: XmlElement }[] = [];
  let record = { start: 0, elements: 0 };
  let lastTagAt = 0;
  const refuse = (why: string): never => {
    throw new MalformedFile(`Line ${parser.line}, column ${parser.column}: ${why}`);
  };
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element?.children.length === 0) element.text += text;
  };

  parser.on('error', ({ message }) => refuse(message.replace(/^[\d:]+ /, '')));
  parser.on('doctype', () => refuse('XML with a DTD is not accepted.'));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ local: name, uri, attributes }) => {
    lastTagAt = parser.position;
    if (path.length === 0 && !namespace.test(uri))
      refuse(`"${uri.slice(0, 100)}" is not a supported format.`);
    if (path.push(name) > MAX_DEPTH) refuse(`elements are nested over ${MAX_DEPTH} deep.`);
    if (open.length === 0 && !Object.hasOwn(readers, path.join('/'))) return;
    if (open.length === 0) record = { start: parser.position, elements: 0 };
    record.elements += 1;
    if (
      record.elements > MAX_RECORD_ELEMENTS ||
      parser.position - record.start > MAX_RECORD_CHARACTERS
    )
      refuse('one entry is too large.');
    const element = {
      name,
      line: parser.line,
      text: '',
      currency: attributes.Ccy?.value.trim(),
      children: [],
    };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => {
    lastTagAt = parser.position;
    const element = open.pop();
    if (element) element.text = element.text.trim();
    if (element && open.length === 0) finished.push({ path: path.join('/'), element });
    path.pop();
  });

  const decoder = new TextDecoder();
  let written = 0;
  for await (const chunk of pacedBytes(source)) {
    const text = decoder.decode(chunk, { stream: true });
    const damaged = text.indexOf('\uFFFD');
    parser.write(damaged < 0 ? text : text.slice(0, damaged));
    if (damaged >= 0) refuse('this is not UTF-8 text.');
    written += text.length;
    if (written - lastTagAt > MAX_CHARACTERS_BETWEEN_TAGS)
      refuse('a text or a tag is over 100,000 characters long.');
    for (const { path, element } of finished.splice(0)) await readers[path]?.(element);
  }
  parser.close();
}
