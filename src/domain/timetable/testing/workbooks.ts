import {strToU8, zipSync} from 'fflate';

const MAIN =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = {number: 0, date: 1, time: 2};

function cellOf(value, place) {
  if (typeof value === 'string') {
    return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  const [[style, number]] = Object.entries(value);
  return `<c r="${place}" s="${STYLES[style]}"><v>${number}</v></c>`;
}

export const rowsXml = rows =>
  rows
    .map((cells, row) => {
      const place = column => String.fromCharCode(65 + column) + (row + 1);
      return `<row r="${row + 1}">${cells.map((cell, at) => cellOf(cell, place(at))).join('')}</row>`;
    })
    .join('');

/** An .xlsx from each worksheet's name and the XML of its rows. */
export function workbookOf(sheets) {
  const each = make =>
    Object.entries(sheets).map((sheet, at) => make(at + 1, ...sheet));
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each(
      (id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
    ).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      id =>
        `<Relationship Id="rId${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    ).join(
      '',
    )}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      each((id, _name, rows) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet ${MAIN}><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );
}
