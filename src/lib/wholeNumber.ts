import { MAX_POST_NUMBER } from '@app/constants/limits'
import { formatNumber } from './text'

// Groups of three digits, or of two before the last group as in India, with one kind of separator.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,.'’\s٬،])(?:\d{2,3}\1)*\d{3}$/

/** The code point of zero in the scripts that phone keypads produce, from Arabic to Myanmar. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0x1040,
]

function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint < start + 10)
  return zero === undefined ? digit : String(codePoint - zero)
}

/** Parses a typed integer of at least 0. Blank text is null. `message` is for the user. */
export function parseWholeNumber(text: string): { value: number | null } | { message: string } {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .trim()
  if (normalizedText === '') return { value: null }
  if (/^[-−]/.test(normalizedText)) return { message: 'Use 0 or more.' }
  if (!/^\d+$/.test(normalizedText) && !GROUPED_DIGITS.test(normalizedText)) {
    return { message: 'Use a whole number, like 1200.' }
  }
  const value = Number(normalizedText.replace(/\D/g, ''))
  return value <= MAX_POST_NUMBER
    ? { value }
    : { message: `Use at most ${formatNumber(MAX_POST_NUMBER)}.` }
}
