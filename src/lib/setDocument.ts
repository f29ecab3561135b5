import { MAX_SET_COUNT } from '@app/constants/limits'
import type { SpelledTags, Spellings } from './models'
import { readJsonDocument } from './setFormats/json'
import { readOutlineDocument } from './setFormats/outline'
import { readDelimitedDocument } from './setFormats/table'
import { DocumentError, type RawDocument, type RawSet } from './setFormats/types'
import { attachSpellings } from './spellings'
import { parseTags, type InvalidToken } from './tagParser'
import { runTask, type Task } from './task'
import { formatNumber } from './text'

export type DocumentSet = SpelledTags & {
  name: string
  notes: string
  invalidTokens: InvalidToken[]
}

export type SetDocument = {
  sets: DocumentSet[]
  unusedLines: string[]
  /** Says, for the user, why `sets` is empty. */
  errorMessage?: string
}

const CODE_FENCE = /^[ \t]*(?:```|~~~)\w*[ \t]*$/gm

/** Up to 100 words, so that parsing can be suspended inside a very long line. */
const TEXT_FRAGMENT = /\S+(?:\s+\S+){0,99}/g

function* parseRawSet(rawSet: RawSet, defaultName: string, progress: number): Task<DocumentSet> {
  const tags = new Set<string>()
  const spellings: Spellings = {}
  const invalidTokens: InvalidToken[] = []
  for (const [fragment] of rawSet.tagTexts.join('\n').matchAll(TEXT_FRAGMENT)) {
    const parsed = parseTags(fragment)
    for (const tag of parsed.tags) tags.add(tag)
    for (const [tag, spelling] of Object.entries(parsed.spellings)) spellings[tag] ??= spelling
    for (const token of parsed.invalidTokens)
      if (token.reason !== 'empty') invalidTokens.push(token)
    yield progress
  }
  return {
    name: rawSet.name.replace(/\s+/g, ' ').normalize('NFC') || defaultName,
    ...attachSpellings(Array.from(tags), [{ spellings }]),
    notes: rawSet.notes ?? '',
    invalidTokens,
  }
}

function* readRawDocument(source: string): Task<RawDocument> {
  const text = source
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(CODE_FENCE, '')
  const document =
    readJsonDocument(text) ??
    (yield* readDelimitedDocument(text)) ??
    (yield* readOutlineDocument(text))
  if (document.sets.length > MAX_SET_COUNT) {
    const setCount = formatNumber(document.sets.length)
    throw new DocumentError(
      `This has ${setCount} sets. The limit is ${formatNumber(MAX_SET_COUNT)}.`,
    )
  }
  return document
}

/** The suspendable form of `parseSetDocument`. */
export function* readSetDocument(text: string): Task<SetDocument> {
  let rawDocument: RawDocument
  try {
    rawDocument = yield* readRawDocument(text)
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error
    return { sets: [], unusedLines: [], errorMessage: error.message }
  }

  const sets: DocumentSet[] = []
  const { unusedLines } = rawDocument
  for (const [index, rawSet] of rawDocument.sets.entries()) {
    const progress = 0.3 + (0.7 * index) / rawDocument.sets.length
    const set = yield* parseRawSet(rawSet, `Set ${sets.length + 1}`, progress)
    if (set.tags.length > 0) sets.push(set)
    else unusedLines.push([rawSet.name, ...rawSet.tagTexts].join(' ').trim())
  }
  if (sets.length > 0) return { sets, unusedLines: unusedLines.filter(Boolean) }
  const errorMessage = 'No sets found. Put each name on its own line, with its #tags below it.'
  return { sets, unusedLines, errorMessage }
}

/** Finds the named sets in notes, Markdown, CSV, TSV or JSON. */
export function parseSetDocument(text: string): SetDocument {
  return runTask(readSetDocument(text))
}
