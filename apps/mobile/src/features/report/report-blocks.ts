import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { estimateLineCount, estimateWidthEm } from './estimate-text';
import { getContentWidthPx, type ReportLayout } from './report-layouts';

/** A part of the page and an upper estimate of its height. Every `html` argument is already escaped. */
export interface Block {
  html: string;
  heightPx: number;
}

export interface Column<Row> {
  header: string;
  /** A `text` column is left-aligned. The one `fill` column also takes the spare width, and wraps. */
  kind?: 'text' | 'fill';
  renderCell: (row: Row, index: number) => string;
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join('\n'),
    heightPx: sumBy(blocks, (block) => block.heightPx),
  };
}

export function createHeading(text: string, layout: ReportLayout): Block {
  return { html: `<h2>${text}</h2>`, heightPx: layout.gapPx + layout.linePx + layout.cellPaddingPx };
}

export function createParagraph(
  html: string,
  layout: ReportLayout,
  widthPx = getContentWidthPx(layout),
): Block {
  return {
    html: `<p>${html}</p>`,
    heightPx: estimateLineCount(html, widthPx / layout.fontPx) * layout.linePx,
  };
}

/** One paragraph for each item, or one for all of them in a run-on layout. */
export function createParagraphs(items: string[], layout: ReportLayout, widthPx?: number): Block[] {
  return (layout.isRunOn ? [items.join(' ')] : items).map((html) => createParagraph(html, layout, widthPx));
}

export function createTable<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  layout: ReportLayout,
): Block {
  const cellRows = [
    columns.map(({ header, kind }) => ({ tag: 'th', kind, html: header })),
    ...rows.map((row, index) =>
      columns.map(({ renderCell, kind }) => ({ tag: 'td', kind, html: renderCell(row, index) })),
    ),
  ];
  const fixedWidthsEm = columns.map(({ kind }, index) =>
    kind === 'fill'
      ? 0
      : Math.max(...cellRows.map((cells) => estimateWidthEm(cells[index]?.html ?? ''))) + layout.cellGapEm,
  );
  const fillWidthEm = Math.max(1, getContentWidthPx(layout) / layout.fontPx - sum(fixedWidthsEm));

  const { html, heightPx } = joinBlocks(
    cellRows.map((cells) => {
      const lineCount = estimateLineCount(cells.find(({ kind }) => kind === 'fill')?.html ?? '', fillWidthEm);
      return {
        html: `<tr>${cells.map(({ tag, kind = 'number', html: content }) => `<${tag} class="${kind}">${content}</${tag}>`).join('')}</tr>`,
        // Row heights are rounded up to whole pixels, and each row has a 1 px rule.
        heightPx: Math.ceil(lineCount * layout.linePx) + 2 * layout.cellPaddingPx + 1,
      };
    }),
  );
  return { html: `<table>${html}</table>`, heightPx };
}
