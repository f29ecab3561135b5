const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 })

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0)
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
}

/** Shortens text that a message quotes. */
export function abbreviateText(text: string, maxLength = 30): string {
  const prefix = truncateCodePoints(text, maxLength)
  return prefix === text ? text : `${prefix}…`
}

/** Returns the NFC lowercase form of `text`, independent of the locale. `İ` becomes `i`. */
export function foldCase(text: string): string {
  return text.normalize('NFC').replace(/İ/g, 'i').toLowerCase().normalize('NFC')
}

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Formats `count` with its noun: "1 tag", "1,280 tags". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}
