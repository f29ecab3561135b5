import moment from 'moment'
import Papa from 'papaparse'
import { OUTCOME_FIELDS, type PostLog, type TagSet } from './models'
import { OUTCOME_LABELS } from './outcomes'
import { formatTagText } from './postForm'
import { mapWithProgress, type Task } from './task'

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'

const HEADER = [
  'Date',
  'Time',
  'UTC time',
  'Set',
  'Platform',
  'Tags',
  'Tag count',
  'Caption length',
  ...OUTCOME_FIELDS.map(field => OUTCOME_LABELS[field]),
  'Note',
]

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*'

/** Text that a spreadsheet would evaluate, or convert to a number, date, time or boolean. */
const CONVERTIBLE_TEXT_PATTERNS = [
  /^\s*[=+\-@＝＋－＠]/,
  /^[\t\r]/,
  /^(?=\D*\d)[\d\s.,:/%()$€£¥e+-]+(?:[ap]m)?$/i,
  new RegExp(`^(?:\\d+[ /-])?${MONTH}(?:[ /-]\\d+(?:,? \\d+)?)$|^\\d+[ /-]${MONTH}$`, 'i'),
  /^(?:true|false)$/i,
]

/** A leading apostrophe keeps a cell as text. */
function protectText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERNS.some(pattern => pattern.test(text)) ? `'${text}` : text
}

// A spreadsheet in a semicolon locale must not split a cell and evaluate its second part.
const UNPARSE_CONFIG = { quotes: (value: unknown) => typeof value === 'string' }

/** Writes a header and one row for each of `posts`, with CRLF line endings. */
export function* writeHistoryCsv(
  posts: readonly PostLog[],
  setsById: ReadonlyMap<string, TagSet>,
  showCapitals: boolean,
): Task<string> {
  const lines = yield* mapWithProgress(posts, post => {
    const row = [
      ...moment(new Date(post.postedAt)).format('YYYY-MM-DD HH:mm').split(' '),
      post.postedAt,
      protectText((post.setId && setsById.get(post.setId)?.name) ?? ''),
      protectText(post.platform),
      formatTagText(post, showCapitals),
      post.tags.length,
      post.captionLength,
      ...OUTCOME_FIELDS.map(field => post[field]),
      protectText(post.note),
    ]
    return Papa.unparse([row], UNPARSE_CONFIG)
  })
  return BYTE_ORDER_MARK + [Papa.unparse([HEADER]), ...lines, ''].join('\r\n')
}
