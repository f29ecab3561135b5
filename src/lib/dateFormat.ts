import upperFirst from 'lodash/upperFirst'
import moment from 'moment'
import { addDays, getLocalDate } from './calendar'

/** What a relative date or a time of day is formatted against. `today` is a local date. */
export type DateContext = { today: string; uses24HourClock: boolean }

function getRelativeDayName(date: string, today: string): string | null {
  if (date === today) return 'today'
  if (date === addDays(today, -1)) return 'yesterday'
  return date === addDays(today, 1) ? 'tomorrow' : null
}

/** Appends the year to `pattern` if `date` is not in the year of `today`. */
function formatDate(date: string, pattern: string, today: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
  return moment.utc(date).format(isCurrentYear ? pattern : `${pattern} YYYY`)
}

/** "8 Jan", "21 Dec 2026" */
export function formatShortDate(timestamp: string, today: string): string {
  return formatDate(getLocalDate(timestamp), 'D MMM', today)
}

/** "yesterday", "8 Jan" */
export function formatRelativeDate(timestamp: string, today: string): string {
  return getRelativeDayName(getLocalDate(timestamp), today) ?? formatShortDate(timestamp, today)
}

/** "Friday 8 January" */
export function formatLongDate(date: string, today: string): string {
  return formatDate(date, 'dddd D MMMM', today)
}

/** "Yesterday", "Friday 8 January" */
export function formatDayHeading(date: string, today: string): string {
  return upperFirst(getRelativeDayName(date, today) ?? formatLongDate(date, today))
}

export function formatTime(timestamp: string, uses24HourClock: boolean): string {
  return moment(timestamp).format(uses24HourClock ? 'H:mm' : 'h:mm A')
}

/** "Yesterday, 8:40" */
export function formatDateTime(timestamp: string, { today, uses24HourClock }: DateContext): string {
  const day = upperFirst(formatRelativeDate(timestamp, today))
  return `${day}, ${formatTime(timestamp, uses24HourClock)}`
}

/** "11 – 17 January", "28 Dec – 3 Jan" */
export function formatWeekRange(firstDate: string, today: string): string {
  const lastDate = addDays(firstDate, 6)
  const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7)
  const start = moment.utc(firstDate).format(isOneMonth ? 'D' : 'D MMM')
  return `${start} – ${formatDate(lastDate, isOneMonth ? 'D MMMM' : 'D MMM', today)}`
}

/** "Used yesterday", "Never used" */
export function formatLastUse(lastUsedAt: string | undefined, today: string): string {
  return lastUsedAt ? `Used ${formatRelativeDate(lastUsedAt, today)}` : 'Never used'
}

/** "January 2027" */
export function formatMonth(date: string): string {
  return moment.utc(date).format('MMMM YYYY')
}

/** Returns the short weekday names, starting with `firstWeekday`. 0 is Sunday. */
export function getWeekdayNames(firstWeekday: number): string[] {
  const names = moment.weekdaysShort()
  return [...names.slice(firstWeekday), ...names.slice(0, firstWeekday)]
}

/** "Fri 8 Jan" */
export function formatCompactDate(date: string, today: string): string {
  return formatDate(date, 'ddd D MMM', today)
}
