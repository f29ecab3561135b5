import { MAX_SET_NAME_LENGTH } from '@app/constants/limits'
import { findHashtagIndex, hasLetterOrDigit, isTagsLabel, startsWithHashtag } from './vocabulary'

/** The styles of a line without tags, from the least to the most likely to be a set's name. */
export const TEXT_STYLES = ['sentence', 'remark', 'plain', 'label', 'heading'] as const
type TextStyle = (typeof TEXT_STYLES)[number]

export type TextLine = { kind: 'text'; name: string; style: TextStyle }

export type OutlineLine =
  | { kind: 'blank' }
  | { kind: 'tags'; tagText: string }
  /** "Coffee: #a #b". Without the colon or dash, `name` may be the start of a caption instead. */
  | { kind: 'namedTags'; name: string; tagText: string; hasDelimiter: boolean }
  | TextLine

const LIST_MARKER = /^(?:>\s*)?(?:[-*+•·–—◦▪☐☑✓]|\d{1,4}[.)])\s+(?:\[[ x]\]\s+)?/i
const HEADING_MARKER = /^#{1,6}\s+/
const NAME_DELIMITER = /(?:[:：=→|–—]|\s-|->)[\s*_`"“(]{0,8}$/
const WORD_LIST = /^[^\s,;]+(?:\s?[,;]\s*[^\s,;]+)+[,;]?$/

/** Removes Markdown emphasis, brackets and the trailing delimiter from a name. */
export function cleanName(text: string): string {
  return text
    .trim()
    .replace(/^[*_`]{1,3}|(?:[\s*_`:：=→|–—,;-]|->){1,12}(?:["“(])?$/g, '')
    .replace(/^\[(.*)\]$/, '$1')
    .trim()
}

function getTextStyle(text: string, isHeading: boolean): TextStyle {
  if (isHeading) return 'heading'
  if (text.length > MAX_SET_NAME_LENGTH * 2) return 'sentence'
  if (/[:：]\**$|^\*\*.+\*\*$|^\[.+\]$/.test(text)) return 'label'
  if (text.length > MAX_SET_NAME_LENGTH || /\s.*[.。]$/.test(text)) return 'sentence'
  return /^[\p{Ll}(]/u.test(text) ? 'remark' : 'plain'
}

/** In a document without any `#`, only a list of single words is taken for tags. */
function classifyPlainWords(text: string, isListItem: boolean): OutlineLine | null {
  const colonIndex = text.search(/[:：]/)
  const tagText = text.slice(colonIndex + 1).trim()
  if (colonIndex > 0 && WORD_LIST.test(tagText)) {
    const name = cleanName(text.slice(0, colonIndex))
    return isTagsLabel(name)
      ? { kind: 'tags', tagText }
      : { kind: 'namedTags', name, tagText, hasDelimiter: true }
  }
  const isWordList = colonIndex === -1 && (WORD_LIST.test(text) || (isListItem && !/\s/.test(text)))
  return isWordList ? { kind: 'tags', tagText } : null
}

export function classifyLine(line: string, documentHasHashtags: boolean): OutlineLine {
  const trimmedLine = line.trim()
  if (!hasLetterOrDigit(trimmedLine)) return { kind: 'blank' }
  const isHeading = HEADING_MARKER.test(trimmedLine)
  const text = trimmedLine.replace(HEADING_MARKER, '').replace(LIST_MARKER, '')
  if (startsWithHashtag(text)) return { kind: 'tags', tagText: text }

  const hashtagIndex = findHashtagIndex(text)
  if (hashtagIndex !== -1) {
    const label = text.slice(0, hashtagIndex)
    const name = cleanName(label)
    const tagText = text.slice(hashtagIndex)
    if (isTagsLabel(name)) return { kind: 'tags', tagText }
    return {
      kind: 'namedTags',
      name,
      tagText,
      hasDelimiter: isHeading || NAME_DELIMITER.test(label),
    }
  }
  const plainWords =
    documentHasHashtags || isHeading
      ? null
      : classifyPlainWords(text, LIST_MARKER.test(trimmedLine))
  return plainWords ?? { kind: 'text', name: cleanName(text), style: getTextStyle(text, isHeading) }
}
