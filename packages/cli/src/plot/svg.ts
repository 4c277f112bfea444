import { XMLBuilder } from 'fast-xml-parser';

export const PLOT_INK = {
  page: '#FFFFFF',
  ink: '#111111',
  inkSoft: '#555555',
  grid: '#D4D4D4',
  left: '#DCEBFA',
  right: '#EDEDED',
  headingRate: '#1D5FA8',
  score: '#B5B5B5',
  best: '#FF7A33',
  bestInk: '#B93C0A',
} as const;

export const PAGE_WIDTH = 1400;
export const MARGIN = 24;

export type SvgNode = Record<string, unknown>;
type Attributes = Record<string, string | number>;

/** A piece of the page, drawn from y = 0 down. */
export interface Block {
  height: number;
  nodes: SvgNode[];
}

const builder = new XMLBuilder({ preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' });

export function element(name: string, attributes: Attributes, children: SvgNode[] = []): SvgNode {
  const rounded = Object.entries(attributes).map(([key, value]) => [
    key,
    typeof value === 'number' ? Number(value.toFixed(1)) : value,
  ]);
  return { [name]: children, ':@': Object.fromEntries(rounded) };
}

export function text(content: string, x: number, y: number, attributes: Attributes = {}): SvgNode {
  // XML cannot hold control characters, which a file's name can.
  return element('text', { x, y, ...attributes }, [{ '#text': content.replace(/\p{Cc}/gu, ' ') }]);
}

export function stack(blocks: Block[]): Block {
  let height = 0;
  const nodes = blocks.map((block) => {
    const group = element('g', { transform: `translate(0 ${height})` }, block.nodes);
    height += block.height;
    return group;
  });
  return { height, nodes };
}

export function toSvg({ height, nodes }: Block): string {
  const size = { width: PAGE_WIDTH, height };
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    ...size,
    viewBox: `0 0 ${PAGE_WIDTH} ${height}`,
    'font-family': 'Inter, Helvetica, Arial, sans-serif',
    'font-size': 11,
    fill: PLOT_INK.inkSoft,
  };
  return builder.build([element('svg', root, [element('rect', { ...size, fill: PLOT_INK.page }), ...nodes])]);
}
