/** A fragment of HTML with an upper estimate of its height in points. */
export interface Fragment {
  html: string;
  height: number;
}

/** Content that can break between its rows. Every page that holds a part of it repeats opening. */
export interface Block {
  opening: Fragment;
  rows: Fragment[];
  closingHtml: string;
}

/** A block starts on a page only if this many of its rows fit there. */
const MINIMUM_LEADING_ROW_COUNT = 8;

/** Never leaves the last row, usually a total, alone on the next page. */
function countFittingRows(rows: readonly Fragment[], availableHeight: number): number {
  let usedHeight = 0;
  const overflowIndex = rows.findIndex((row) => (usedHeight += row.height) > availableHeight);
  return overflowIndex === -1 ? rows.length : Math.min(overflowIndex, rows.length - 2);
}

/** Returns the HTML of each page. The iOS renderer repeats no table header, so pages are laid out here. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): string[] {
  const pages: string[] = [];
  let page: Fragment = { html: '', height: 0 };
  for (const { opening, rows, closingHtml } of blocks) {
    const remainingRows = [...rows];
    while (remainingRows.length > 0) {
      const rowCount = countFittingRows(remainingRows, pageHeight - page.height - opening.height);
      if (page.height > 0 && rowCount < Math.min(remainingRows.length, MINIMUM_LEADING_ROW_COUNT)) {
        pages.push(page.html);
        page = { html: '', height: 0 };
        continue;
      }
      for (const fragment of [opening, ...remainingRows.splice(0, Math.max(rowCount, 1))]) {
        page.html += fragment.html;
        page.height += fragment.height;
      }
      page.html += closingHtml;
    }
  }
  return [...pages, page.html];
}
