import { groupSetsByName } from './table'
import { DocumentError, type RawDocument, type RawSet } from './types'
import { findNameLabelIndex, hasHashtag, isNotesLabel, isTagsLabel } from './vocabulary'

const MAX_DEPTH = 20
const JSON_START = /^[ \t]*(?:\{\s*"|\[\s*[[{"])/m

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

/** Returns the texts of a string or of a list of strings and numbers, else null. */
function getTagTexts(value: unknown): string[] | null {
  if (typeof value === 'string') return [value]
  const isList =
    Array.isArray(value) && value.every(item => typeof item !== 'object' || item === null)
  return isList ? value.map(item => String(item ?? '')) : null
}

/** Reads `{ name, tags }` and `{ tag, category }` records. Returns null for any other record. */
function readSetRecord(record: Record<string, unknown>, parentKey: string): RawSet | null {
  const keys = Object.keys(record)
  const tagTexts = getTagTexts(record[keys.find(isTagsLabel) ?? ''])
  const name = record[keys[findNameLabelIndex(keys)] ?? '']
  const notes = record[keys.find(isNotesLabel) ?? '']
  if (!tagTexts) return null
  return {
    name: typeof name === 'string' || typeof name === 'number' ? String(name).trim() : parentKey,
    tagTexts,
    notes: typeof notes === 'string' ? notes : undefined,
  }
}

function collectSets(value: unknown, key: string, depth: number, document: RawDocument): void {
  if (depth > MAX_DEPTH)
    throw new DocumentError(`The JSON is nested more than ${MAX_DEPTH} levels deep.`)
  const tagTexts = getTagTexts(value)
  const set = isRecord(value) ? readSetRecord(value, key) : null
  if (set) {
    document.sets.push(set)
  } else if (
    tagTexts &&
    (Array.isArray(value) || hasHashtag(String(value)) || /,/.test(String(value)))
  ) {
    document.sets.push({ name: key, tagTexts })
  } else if (Array.isArray(value)) {
    for (const item of value) collectSets(item, key, depth + 1, document)
  } else if (isRecord(value)) {
    for (const [childKey, child] of Object.entries(value)) {
      collectSets(child, childKey.trim(), depth + 1, document)
    }
  } else {
    document.unusedLines.push(`${key}: ${String(value)}`)
  }
}

/** Returns null if no line before the first hashtag starts like JSON. "[Travel]" is a heading. */
export function readJsonDocument(text: string): RawDocument | null {
  const startIndex = text.search(JSON_START)
  if (startIndex === -1 || hasHashtag(text.slice(0, startIndex))) return null
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1
  let root: unknown
  try {
    root = JSON.parse(text.slice(startIndex, endIndex))
  } catch {
    throw new DocumentError('This looks like JSON, but it is incomplete or has a typing mistake.')
  }
  const surroundingLines = `${text.slice(0, startIndex)}\n${text.slice(endIndex)}`.split('\n')
  const document: RawDocument = { sets: [], unusedLines: surroundingLines.map(line => line.trim()) }
  // The posts of a backup file also have tags, but are not sets.
  const isBackup = isRecord(root) && 'schemaVersion' in root && 'sets' in root
  collectSets(isBackup ? (root as { sets: unknown }).sets : root, '', 0, document)
  return { ...document, sets: groupSetsByName(document.sets) }
}
