import { SaxesParser } from 'saxes';
import { RideFileError } from '../rideFileError';

/** Track files nest about ten deep. */
const MAX_DEPTH = 100;

/** Names come in lower case and without their namespace prefix, since apps disagree on both. */
export interface XmlVisitor {
  open(name: string, attributes: Record<string, string>): void;
  /** `text` is what the element holds, trimmed, if it has no children. */
  close?(name: string, text: string, parent: string): void;
}

export interface XmlWalker {
  push(text: string): void;
  finish(): void;
}

export function plainName(name: string): string {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

/** Visits the elements as the text arrives, and builds no tree. */
export function createXmlWalker(visitor: XmlVisitor): XmlWalker {
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let content = '';
  let hasBegun = false;
  let isRootClosed = false;

  function failAsMalformed(): never {
    throw new RideFileError('damaged', 'the file is not well-formed XML', parser.line);
  }

  parser.on('error', () => {
    // Padding or a signature after the end does no harm.
    if (!isRootClosed) failAsMalformed();
  });
  parser.on('opentag', (tag) => {
    if (isRootClosed || openNames.length === MAX_DEPTH) failAsMalformed();
    const name = plainName(tag.name);
    openNames.push(name);
    content = '';
    visitor.open(name, tag.attributes);
  });
  const addContent = (text: string): void => void (content += text);
  parser.on('text', addContent);
  parser.on('cdata', addContent);
  parser.on('closetag', () => {
    const name = openNames.pop() ?? '';
    isRootClosed = openNames.length === 0;
    visitor.close?.(name, content.trim(), isRootClosed ? '' : openNames[openNames.length - 1]);
    content = '';
  });

  return {
    push(text) {
      const piece = hasBegun ? text : text.trimStart();
      hasBegun ||= piece !== '';
      // Apps put a bare & or a control character into names. Only numbers and keywords are read, so no entity is needed.
      parser.write(piece.replace(/[&\u0001-\u0008\u000b\u000c\u000e-\u001f]/g, ' '));
    },
    finish() {
      if (!isRootClosed) throw new RideFileError('damaged', 'the file is truncated: its XML has no end');
    },
  };
}

/** The attributes of a small document's first element. */
export function rootAttributes(text: string): Record<string, string> {
  let root: Record<string, string> | null = null;
  try {
    createXmlWalker({ open: (_name, attributes) => void (root ??= attributes) }).push(text);
  } catch (error) {
    // They only add to a ride, which is worth reading without them.
    if (!(error instanceof RideFileError)) throw error;
  }
  return root ?? {};
}
