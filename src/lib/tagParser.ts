import { MAX_TAG_LENGTH } from '@app/constants/limits'
import type { Spellings } from './models'
import { countCodePoints, foldCase } from './text'

export type InvalidReason =
  'empty' | 'digitsOnly' | 'tooLong' | 'invalidCharacter' | 'mention' | 'link'

export type InvalidToken = { token: string; reason: InvalidReason }

export type ParsedTags = {
  tags: string[]
  spellings: Spellings
  /** One element for each repeated occurrence. */
  duplicateTags: string[]
  invalidTokens: InvalidToken[]
  /** True if some tags have a `#` and others never do, as in a whole caption. */
  hasPlainWords: boolean
}

type ValidToken = { tag: string; spelling: string }

const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
const SEPARATORS = /[\s\u0085\u2800\u3164,;\u037E，、،；؛﹐﹑﹔､]+/
const NUMBER_SIGN = /[#＃]/
const SEGMENT = /[#＃]+[^#＃]*|[^#＃]+/g
const LINK = /:\/\/|^\W?www\.|[a-z\d]\.[a-z]{2,24}\/|[a-z\d]\.(?:com|net|org|io)\W?$/i
const TRIMMED_CHARACTER = /^(?!_)[\p{P}`|｜]$/u
const DIGITS_ONLY = /^\p{Nd}+$/u

const BASE_CHARACTERS = '\\p{L}\\p{Nd}_'
// Geresh, tsheg and the ditto mark are punctuation that can end a word.
const FINAL_PUNCTUATION = '\u05F3\u0F0B\u3003'
const INNER_PUNCTUATION = '\u00B7\u30FB\u301C\uFF5E\u05BE\u05F4\u200C\u200D'
const FINAL_CHARACTERS = `${BASE_CHARACTERS}\\p{M}${FINAL_PUNCTUATION}`
const VALID_WORD = new RegExp(
  `^[${BASE_CHARACTERS}](?:[${FINAL_CHARACTERS}${INNER_PUNCTUATION}]*[${FINAL_CHARACTERS}])?$`,
  'u',
)
// The emoji variation selector and the keycap are combining marks, but not part of any word.
const EMOJI_MARKS = /\uFE0F|\u20E3/g
const NON_WORD_CHARACTERS = new RegExp(`[^${FINAL_CHARACTERS}]`, 'gu')

// NFC is quadratic in a run of combining marks, so a word of more UTF-16 units than this is
// rejected first. It cannot compose to MAX_TAG_LENGTH code points.
const MAX_UNNORMALIZED_LENGTH = MAX_TAG_LENGTH * 8

/** Splits `segment` into its leading punctuation and the word without punctuation at its ends. */
function trimPunctuation(segment: string): { prefix: string; word: string } {
  const characters = Array.from(segment)
  const startIndex = characters.findIndex(character => !TRIMMED_CHARACTER.test(character))
  if (startIndex === -1) return { prefix: segment, word: '' }
  const lastIndex = characters.findLastIndex(
    character => !TRIMMED_CHARACTER.test(character) || FINAL_PUNCTUATION.includes(character),
  )
  return {
    prefix: characters.slice(0, startIndex).join(''),
    word: characters.slice(startIndex, lastIndex + 1).join(''),
  }
}

function parseSegment(segment: string): ValidToken | InvalidToken {
  const { prefix, word } = trimPunctuation(segment)
  const reject = (reason: InvalidReason): InvalidToken => ({ token: segment, reason })
  if (word === '') return reject('empty')
  if (/[@＠]$/.test(prefix)) return reject('mention')
  if (word.length > MAX_UNNORMALIZED_LENGTH) return reject('tooLong')

  const foldedWord = foldCase(word)
  if (!VALID_WORD.test(foldedWord) || foldedWord.search(EMOJI_MARKS) !== -1) {
    return reject('invalidCharacter')
  }
  if (DIGITS_ONLY.test(foldedWord)) return reject('digitsOnly')
  if (countCodePoints(foldedWord) > MAX_TAG_LENGTH) return reject('tooLong')
  return { tag: `#${foldedWord}`, spelling: `#${word.normalize('NFC')}` }
}

/** Parses a run of text without separators. Each `#` in it starts a new tag. */
function parseToken(
  token: string,
): { hasNumberSign: boolean; result: ValidToken | InvalidToken }[] {
  const [head = ''] = token.split(NUMBER_SIGN, 1)
  if (LINK.test(head)) return [{ hasNumberSign: false, result: { token, reason: 'link' } }]

  const results = (token.match(SEGMENT) ?? [])
    .map(segment => ({ hasNumberSign: NUMBER_SIGN.test(segment), result: parseSegment(segment) }))
    .filter(({ result }) => 'tag' in result || result.reason !== 'empty')
  return results.length > 0
    ? results
    : [{ hasNumberSign: false, result: { token, reason: 'empty' } }]
}

/**
 * Normalizes `text` to unique tags in first-seen order, in time linear in its length.
 * With `ignorePlainWords`, every token without a `#` is skipped.
 */
export function parseTags(text: string, { ignorePlainWords = false } = {}): ParsedTags {
  const tags = new Set<string>()
  const tagsWithNumberSign = new Set<string>()
  const spellings: Spellings = {}
  const duplicateTags: string[] = []
  const invalidTokens: InvalidToken[] = []

  const tokens = text.replace(INVISIBLE_CHARACTERS, '').split(SEPARATORS).filter(Boolean)
  for (const { hasNumberSign, result } of tokens.flatMap(parseToken)) {
    if (ignorePlainWords && !hasNumberSign) continue
    if ('reason' in result) {
      invalidTokens.push(result)
      continue
    }
    if (tags.has(result.tag)) duplicateTags.push(result.tag)
    tags.add(result.tag)
    if (hasNumberSign) tagsWithNumberSign.add(result.tag)
    if (result.spelling !== result.tag) spellings[result.tag] ??= result.spelling
  }

  const hasPlainWords = tagsWithNumberSign.size > 0 && tagsWithNumberSign.size < tags.size
  return { tags: Array.from(tags), spellings, duplicateTags, invalidTokens, hasPlainWords }
}

/** Returns the token without its invalid characters, if that is a valid tag, in typed spelling. */
export function suggestCorrection({ token, reason }: InvalidToken): string | null {
  if (reason !== 'invalidCharacter') return null
  const result = parseSegment(token.replace(EMOJI_MARKS, '').replace(NON_WORD_CHARACTERS, ''))
  return 'tag' in result ? result.spelling : null
}

export const INVALID_REASON_LABELS: Record<InvalidReason, string> = {
  empty: 'No letters or digits',
  digitsOnly: 'Only digits',
  tooLong: `Over ${MAX_TAG_LENGTH} characters`,
  invalidCharacter: 'Has a symbol or emoji',
  mention: 'A mention, not a tag',
  link: 'A link, not a tag',
}
