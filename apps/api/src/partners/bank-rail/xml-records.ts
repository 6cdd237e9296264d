import { SaxesParser } from 'saxes';
import { MalformedFile } from '#lib/import-file';
import { pacedBytes } from '#lib/long-work';

export interface XmlElement {
  name: string;
  line: number;
  text: string;
  currency?: string;
  children: XmlElement[];
}

const MAX_DEPTH = 40;
const MAX_ELEMENTS_HELD = 1_000_000;

export const findAll = (element: XmlElement | undefined, path: string): XmlElement[] =>
  path
    .split('/')
    .reduce(
      (found, name) => found.flatMap(({ children }) => children.filter(at => at.name === name)),
      element ? [element] : [],
    );

/** The text at the first of the paths that has any. */
export const textAt = (element: XmlElement | undefined, ...paths: string[]) =>
  paths.flatMap(path => findAll(element, path)).find(({ text }) => text)?.text;

/**
 * Streams a document, handing each element at one of `readers`' paths over as a small tree.
 * Nothing outside those paths is kept.
 */
export async function readXmlRecords(
  source: AsyncIterable<Uint8Array>,
  namespace: RegExp,
  readers: Record<string, (element: XmlElement) => void>,
) {
  const parser = new SaxesParser({ xmlns: true });
  const path: string[] = [];
  const open: XmlElement[] = [];
  let held = 0;
  const refuse = (why: string): never => {
    throw new MalformedFile(`Line ${parser.line}, column ${parser.column}: ${why}`);
  };
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };

  parser.on('error', ({ message }) => refuse(message.replace(/^[\d:]+ /, '')));
  parser.on('doctype', () => refuse('XML with a DTD is not accepted.'));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ local: name, uri, attributes }) => {
    if (path.length === 0 && !namespace.test(uri)) refuse(`"${uri}" is not a supported format.`);
    if (path.push(name) > MAX_DEPTH) refuse(`elements are nested over ${MAX_DEPTH} deep.`);
    if (open.length === 0 && !Object.hasOwn(readers, path.join('/'))) return;
    held = open.length === 0 ? 1 : held + 1;
    if (held > MAX_ELEMENTS_HELD) refuse('one entry has too many elements.');
    const element = {
      name,
      line: parser.line,
      text: '',
      currency: attributes.Ccy?.value,
      children: [],
    };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element) element.text = element.text.trim();
    if (element && open.length === 0) readers[path.join('/')]?.(element);
    path.pop();
  });

  const decoder = new TextDecoder();
  for await (const chunk of pacedBytes(source)) {
    const text = decoder.decode(chunk, { stream: true });
    const damaged = text.indexOf('\uFFFD');
    parser.write(damaged < 0 ? text : text.slice(0, damaged));
    if (damaged >= 0) refuse('this is not UTF-8 text.');
  }
  parser.close();
}
