import range from 'lodash/range'
import uniq from 'lodash/uniq'
import {
  findNameLabelIndex,
  hasHashtag,
  isNotesLabel,
  isTagsLabel,
  startsWithHashtag,
} from './vocabulary'

/** Rows of trimmed cells. No row is empty. */
export type Rows = string[][]

/** `headerIndex` is the index of the header row, or -1. The rows above it are titles. */
export type TableLayout =
  | {
      kind: 'setPerRow'
      headerIndex: number
      nameIndex: number
      notesIndex: number
      isTagCell: (cell: string, columnIndex: number) => boolean
    }
  | { kind: 'setPerColumn'; headerIndex: number; tagIndexes: number[] }
  | { kind: 'ambiguous' }

const MAX_TITLE_ROW_COUNT = 10

function countCells(row: readonly string[]): number {
  return row.filter(Boolean).length
}

/** Recognizes a header such as "Name, Tags" or "Tag, Category". */
export function detectLabeledLayout(rows: Rows): TableLayout | null {
  const headerIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex(row => countCells(row) >= 2 && row.some(isTagsLabel) && !row.some(hasHashtag))
  const header = rows[headerIndex]
  if (!header) return null

  const isTagColumn = header.map(isTagsLabel)
  const labeledNameIndex = findNameLabelIndex(header)
  const nameIndex =
    labeledNameIndex !== -1
      ? labeledNameIndex
      : header.findIndex((label, index) => label && !isTagColumn[index])
  const lastIndex = header.findLastIndex(Boolean)
  return {
    kind: 'setPerRow',
    headerIndex,
    nameIndex,
    notesIndex: header.findIndex(isNotesLabel),
    // Unquoted tags continue in the cells after the last header.
    isTagCell: (_cell, columnIndex) => isTagColumn[Math.min(columnIndex, lastIndex)] ?? false,
  }
}

function isNameCell(cell = ''): boolean {
  return /\p{L}/u.test(cell) && !hasHashtag(cell) && !startsWithHashtag(cell)
}

/** Infers the layout from which cells start with a hashtag. */
function detectLayoutFromHashtags(rows: Rows): TableLayout | null {
  const firstDataIndex = rows.findIndex(row => row.some(startsWithHashtag))
  const firstDataRow = rows[firstDataIndex]
  if (!firstDataRow) return null
  const bodyRows = rows.slice(firstDataIndex)
  const dataRows = bodyRows.filter(row => row.some(startsWithHashtag))
  const tagIndexes = uniq(
    dataRows.flatMap(row => row.flatMap((cell, index) => (startsWithHashtag(cell) ? index : []))),
  )
  const nameIndex = firstDataRow.findIndex(
    (cell, index) => isNameCell(cell) && !tagIndexes.includes(index),
  )
  const header = rows[firstDataIndex - 1] ?? []

  // Text after several headed columns of tags is a remark, not the name of the row.
  const isColumnTable =
    countCells(header) >= 2 &&
    dataRows.length === bodyRows.length &&
    tagIndexes.every(index => header[index]) &&
    (nameIndex === -1 || (tagIndexes.length >= 2 && tagIndexes.every(index => index < nameIndex)))
  if (isColumnTable) return { kind: 'setPerColumn', headerIndex: firstDataIndex - 1, tagIndexes }

  const hasNameColumn =
    nameIndex !== -1 &&
    dataRows.length * 2 > bodyRows.length &&
    dataRows.every(row => !hasHashtag(row[nameIndex] ?? ''))
  if (!hasNameColumn) return null
  return {
    kind: 'setPerRow',
    headerIndex: -1,
    nameIndex,
    notesIndex: -1,
    isTagCell: startsWithHashtag,
  }
}

/** Without any `#`, names differ from tags only by a capital letter or a space. */
function detectLayoutFromCapitals(rows: Rows): TableLayout | null {
  const headerIndex = rows.findIndex(row => countCells(row) >= 2)
  const [firstRow, ...otherRows] = rows.slice(Math.max(headerIndex, 0))
  if (!firstRow || headerIndex === -1 || otherRows.length === 0) return null
  if (
    firstRow.some(cell => /[:.!?](?:\s|$)/.test(cell)) ||
    rows[headerIndex - 1]?.[0]?.endsWith(':')
  )
    return null

  const isName = (cell = ''): boolean => /^\p{Lu}/u.test(cell)
  const firstCells = otherRows.map(row => row[0] ?? '').filter(Boolean)
  if (firstRow.filter(Boolean).every(isName) && !firstCells.some(isName)) {
    return { kind: 'setPerColumn', headerIndex, tagIndexes: range(firstRow.length) }
  }
  if (otherRows.some(row => countCells(row) < 2)) return null
  const hasTagLists = [firstRow, ...otherRows].every(
    row => countCells(row) === 2 && /[\s,]/.test(row[1] ?? ''),
  )
  const hasNames = isName(firstRow[0]) && firstCells.every(isName) && !isName(firstRow[1])
  if (!hasNames && !hasTagLists) return { kind: 'ambiguous' }
  const isTagCell = (_cell: string, columnIndex: number): boolean => columnIndex > 0
  return { kind: 'setPerRow', headerIndex: -1, nameIndex: 0, notesIndex: -1, isTagCell }
}

/** Returns null if `rows` is not a table of sets. */
export function detectUnlabeledLayout(rows: Rows): TableLayout | null {
  const hasHashtags = rows.some(row => row.some(hasHashtag))
  return hasHashtags ? detectLayoutFromHashtags(rows) : detectLayoutFromCapitals(rows)
}
