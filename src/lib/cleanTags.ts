import { MAX_PASTE_LENGTH, MAX_TAGS_PER_SET } from '@app/constants/limits'
import difference from 'lodash/difference'
import type { SpelledTags } from './models'
import { attachSpellings, spellTag } from './spellings'
import { parseTags, type InvalidToken } from './tagParser'
import { countCodePoints, formatCount, formatNumber } from './text'

export type CleanResult = {
  result: SpelledTags
  addedTags: string[]
  duplicateCount: number
  invalidTokens: InvalidToken[]
  /** The new tags beyond MAX_TAGS_PER_SET, in typed spelling. */
  overflowTags: string[]
  hasPlainWords: boolean
}

/** Returns a message for the user if `text` exceeds MAX_PASTE_LENGTH, else null. */
export function validatePasteLength(text: string): string | null {
  if (countCodePoints(text) <= MAX_PASTE_LENGTH) return null
  return `That is more than ${formatNumber(MAX_PASTE_LENGTH)} characters. Paste a smaller part.`
}

/** Appends the new tags of `text` to `current`. Typed capitals also apply to tags already there. */
export function appendCleanedTags(
  current: SpelledTags,
  text: string,
  options?: { ignorePlainWords?: boolean },
): CleanResult {
  const parsed = parseTags(text, options)
  const newTags = difference(parsed.tags, current.tags)
  const addedTags = newTags.slice(0, MAX_TAGS_PER_SET - current.tags.length)
  return {
    result: attachSpellings([...current.tags, ...addedTags], [parsed, current]),
    addedTags,
    duplicateCount: parsed.duplicateTags.length + parsed.tags.length - newTags.length,
    invalidTokens: parsed.invalidTokens,
    overflowTags: newTags.slice(addedTags.length).map(tag => spellTag(tag, parsed.spellings)),
    hasPlainWords: parsed.hasPlainWords,
  }
}

export function formatCleanSummary({
  addedTags,
  duplicateCount,
  invalidTokens,
}: CleanResult): string {
  const duplicates = formatCount(duplicateCount, 'duplicate')
  return `Added ${addedTags.length}, removed ${duplicates}, ${formatNumber(invalidTokens.length)} invalid`
}
