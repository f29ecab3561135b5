import deburr from 'lodash/deburr'

const HASHTAG = /(?:^|[^\p{L}\p{Nd}])[#＃]\p{Nd}*[\p{L}_]/u
const TAGS_LABEL =
  /^(?:(?:hash ?)?tags?|keywords?|etiquetas?|mots? ?cles?|schlagworter)(?: ?list| ?\d+)?$/
const NOTES_LABEL = /^(?:notes?|description|comments?|notas?|notizen)$/

/** In order of preference, for a table that has several of them. */
const NAME_LABELS = [
  /^(?:(?:(?:hash ?)?tag ?)?set(?: ?name)?|(?:group|list) ?name)$/,
  /^(?:name|title|nombre|nome?|titulo|titre|titel)$/,
  /^(?:group|topic|category|theme|niche|collection|list|label|grupo|tema|thema|categori[ae]|kategorie)$/,
]

function normalizeLabel(label: string): string {
  return deburr(label.slice(0, 40))
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()
}

/** True for a column header, JSON key or line label such as "Hashtags" or "Tag 2". */
export function isTagsLabel(label: string): boolean {
  return !startsWithHashtag(label) && TAGS_LABEL.test(normalizeLabel(label))
}

export function isNotesLabel(label: string): boolean {
  return NOTES_LABEL.test(normalizeLabel(label))
}

/** Returns the index of the label that names the set, or -1. */
export function findNameLabelIndex(labels: readonly string[]): number {
  const normalizedLabels = labels.map(normalizeLabel)
  const indexes = NAME_LABELS.map(pattern =>
    normalizedLabels.findIndex(label => pattern.test(label)),
  )
  return indexes.find(index => index !== -1) ?? -1
}

/** Returns the index of the `#` of the first hashtag. "Set #1" and "C#" have none: -1. */
export function findHashtagIndex(text: string): number {
  const match = HASHTAG.exec(text)
  return match ? match.index + match[0].replace(/^[#＃](?=[#＃])/, ' ').search(/[#＃]/) : -1
}

export function hasHashtag(text: string): boolean {
  return HASHTAG.test(text)
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{Nd}]/u.test(text)
}

/** True if only symbols, such as a quotation mark or an emoji, precede the first `#` and its word. */
export function startsWithHashtag(text: string): boolean {
  const index = text.search(/[#＃][\p{L}\p{Nd}_]/u)
  return index !== -1 && !hasLetterOrDigit(text.slice(0, index))
}
