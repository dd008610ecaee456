import { SaxesParser } from 'saxes';

import { normalizeText } from '../../text.ts';
import { readLines } from '../catalog/readLines.ts';

const ROOT_DEPTH = 1;
const ELEMENT_DEPTH = 2;
const CHILD_DEPTH = 3;

/** A child of `<tv>`: a `<channel>` or a `<programme>`. */
export interface XmltvElement {
  name: string;
  lineNumber: number;
  attributes: Partial<Record<string, string>>;
  children: { name: string; text: string }[];
}

export function getChildTexts({ children }: XmltvElement, childName: string): string[] {
  return children
    .filter((child) => child.name === childName)
    .map((child) => normalizeText(child.text).replace(/\s+/g, ' '))
    .filter((text) => text !== '');
}

/** Streams a guide, plain or gzipped. Throws if it is not well-formed. Never loads a DTD. */
export async function readXmltvElements(
  filePath: string,
  handleElement: (element: XmltvElement) => void,
): Promise<void> {
  const parser = new SaxesParser<{ xmlns: false }>();
  let depth = 0;
  let element: XmltvElement | undefined;

  function appendText(text: string): void {
    const child = element?.children.at(-1);
    if (child && depth === CHILD_DEPTH) child.text += text;
  }

  parser.on('error', (cause) => {
    throw new Error(`The file is not well-formed XML at line ${cause.message}`, { cause });
  });
  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth === ROOT_DEPTH && name !== 'tv') {
      throw new Error(`The file is not XMLTV: its root element is <${name}> instead of <tv>`);
    }
    if (depth === ELEMENT_DEPTH)
      element = { name, attributes, lineNumber: parser.line, children: [] };
    if (depth === CHILD_DEPTH) element?.children.push({ name, text: '' });
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    if (element && depth === ELEMENT_DEPTH) handleElement(element);
    depth -= 1;
  });

  for await (const { text } of readLines(filePath)) parser.write(`${text}\n`);
  parser.close();
}
