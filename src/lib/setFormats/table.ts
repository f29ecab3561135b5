import difference from 'lodash/difference'
import Papa from 'papaparse'
import { getNameKey } from '../setNames'
import { mapWithProgress, type Task } from '../task'
import {
  detectLabeledLayout,
  detectUnlabeledLayout,
  type Rows,
  type TableLayout,
} from './tableLayout'
import { DocumentError, type RawDocument, type RawSet } from './types'

const DELIMITERS = ['\t', ';', ',']
const SAMPLE_LENGTH = 20_000

/** Joins the sets that have the same name, as the rows of a table with one tag a row do. */
export function groupSetsByName(sets: readonly RawSet[]): RawSet[] {
  const setsByKey = new Map<string | RawSet, RawSet>()
  for (const set of sets) {
    const key = set.name ? getNameKey(set.name) : set
    const group = setsByKey.get(key)
    if (group) for (const text of set.tagTexts) group.tagTexts.push(text)
    else setsByKey.set(key, { ...set, tagTexts: [...set.tagTexts] })
  }
  return Array.from(setsByKey.values())
}

export function splitRows(text: string, delimiter: string, { checksQuotes = false } = {}): Rows {
  const config = { delimiter, newline: '\n', skipEmptyLines: 'greedy' } as const
  const { data, errors } = Papa.parse<string[]>(text, config)
  // The cell would swallow every row after it.
  const quoteError = errors.find(error => error.code === 'MissingQuotes')
  if (checksQuotes && quoteError) {
    throw new DocumentError(
      `A quotation mark in row ${(quoteError.row ?? 0) + 1} is never closed. Close or remove it.`,
    )
  }
  return data.map(row => row.map(cell => cell.trim()))
}

function joinCells(row: readonly string[]): string {
  return row.filter(Boolean).join(', ')
}

export function* readTable(rows: Rows, layout: TableLayout): Task<RawDocument> {
  if (layout.kind === 'ambiguous') {
    throw new DocumentError(
      'It is not clear which cells are names and which are tags. Add a first row “Name, Tags”, or put # before each tag.',
    )
  }
  const header = rows[layout.headerIndex] ?? []
  const bodyRows = rows.slice(layout.headerIndex + 1)
  const unusedLines = rows.slice(0, Math.max(layout.headerIndex, 0)).map(joinCells)
  if (layout.kind === 'setPerColumn') {
    const columns = header.map((name, index) => ({
      name,
      tagTexts: bodyRows.flatMap(row => row[index] || []),
    }))
    const sets = columns.filter(
      (column, index) => layout.tagIndexes.includes(index) && column.tagTexts.length > 0,
    )
    const unusedColumns = difference(columns, sets).map(({ name, tagTexts }) =>
      joinCells([name, ...tagTexts]),
    )
    return { sets, unusedLines: [...unusedLines, ...unusedColumns] }
  }

  const sets: RawSet[] = []
  const headerLine = joinCells(header).toLowerCase()
  const readRow = (row: string[]): void => {
    if (
      row[0]?.toLowerCase() === header[0]?.toLowerCase() &&
      joinCells(row).toLowerCase() === headerLine
    )
      return
    const tagTexts = row.filter((cell, index) => cell && layout.isTagCell(cell, index))
    // An empty name cell continues the set above, as a merged spreadsheet cell does.
    const name = row[layout.nameIndex] || (sets.at(-1)?.name ?? '')
    if (tagTexts.length === 0) return void unusedLines.push(joinCells(row))
    sets.push({ name, tagTexts, notes: row[layout.notesIndex] })
    // Without a header, nothing says that the other cells are not tags.
    if (layout.headerIndex === -1) unusedLines.push(joinCells(difference(row, [name], tagTexts)))
  }
  yield* mapWithProgress(bodyRows, readRow, [0, 0.3])
  return { sets: groupSetsByName(sets), unusedLines }
}

/** Reads CSV or TSV. Returns null if no delimiter makes `text` a table of sets. */
export function* readDelimitedDocument(text: string): Task<RawDocument | null> {
  const sampleEnd = text.indexOf('\n', SAMPLE_LENGTH)
  const sample = sampleEnd === -1 ? text : text.slice(0, sampleEnd)
  const samples = DELIMITERS.map(delimiter => ({ delimiter, rows: splitRows(sample, delimiter) }))
  for (const detectLayout of [detectLabeledLayout, detectUnlabeledLayout]) {
    for (const { delimiter, rows } of samples) {
      const layout = detectLayout(rows)
      if (layout)
        return yield* readTable(splitRows(text, delimiter, { checksQuotes: true }), layout)
    }
  }
  return null
}
