import JSZip from 'jszip';

type Cell = string | number | Date | null;

const SERIAL_NUMBER_OF_UNIX_EPOCH = 25569;
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Style 1 has the built-in date format. */
const STYLES_XML =
  '<styleSheet><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

function formatCell(cell: Cell, address: string) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + SERIAL_NUMBER_OF_UNIX_EPOCH}</v></c>`;
}

function formatRow(row: Cell[], rowIndex: number) {
  const cells = row.map((cell, index) =>
    formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return row.length === 0 ? '' : `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns a minimal compressed workbook of up to 26 columns. */
export function createXlsxFile(rowsBySheetName: Record<string, Cell[][]>) {
  const archive = new JSZip().file('xl/styles.xml', STYLES_XML);
  let sheetsXml = '';
  let relationshipsXml = `<Relationship Id="styles" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>`;
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const target = `worksheets/sheet${index + 1}.xml`;
    archive.file(
      `xl/${target}`,
      `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
    );
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`;
    relationshipsXml += `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="${target}"/>`;
  });
  return archive
    .file(
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetsXml}</sheets></workbook>`,
    )
    .file('xl/_rels/workbook.xml.rels', `<Relationships>${relationshipsXml}</Relationships>`)
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
