/** All lengths are in points. The stylesheet and the pagination both derive from them. */
export interface PageSize {
  width: number;
  height: number;
}

export const A4_PORTRAIT: PageSize = { width: 595, height: 842 };
export const A4_LANDSCAPE: PageSize = { width: 842, height: 595 };

export const PAGE_MARGIN = 36;
export const HEADER_HEIGHT = 54;
export const FOOTER_HEIGHT = 22;
export const KEY_FIGURES_HEIGHT = 58;
export const TABLE_TITLE_HEIGHT = 34;

export const FONT_SIZE = 9;
export const LINE_HEIGHT = 12;
export const CELL_PADDING = 4;

/** The vertical padding and border of a table row. */
export const ROW_SPACING = 5;

/** The margin and padding of a notice. */
export const NOTICE_SPACING = 16;
