import range from 'lodash/range'
import moment from 'moment'

// A "date" is a local calendar date, `YYYY-MM-DD`. No moment locale is imported: an import switches
// the locale globally, and some locales format dates in non-ASCII digits.
const DATE_FORMAT = 'YYYY-MM-DD'

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000

export function getLocalDate(time: Date | string): string {
  return moment(new Date(time)).format(DATE_FORMAT)
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT)
}

/** Returns the 7 dates of the week that contains `date`. `firstWeekday` 0 is Sunday. */
export function getWeekDates(date: string, firstWeekday: number): string[] {
  const dayIndex = (moment.utc(date, DATE_FORMAT).day() - firstWeekday + 7) % 7
  return range(7).map(index => addDays(date, index - dayIndex))
}

/** Returns the timestamp at which `date` starts in the local time zone. */
export function getStartOfDate(date: string): string {
  return moment(date, DATE_FORMAT).toISOString()
}

/** Moves `timestamp` to `date`, keeping its local time of day. */
export function setLocalDate(timestamp: string, date: string): string {
  const target = moment.utc(date, DATE_FORMAT)
  return moment(timestamp)
    .set({ year: target.year(), month: target.month(), date: target.date() })
    .toISOString()
}

export function setLocalTime(timestamp: string, hours: number, minutes: number): string {
  return moment(timestamp).set({ hours, minutes, seconds: 0, milliseconds: 0 }).toISOString()
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date, DATE_FORMAT).add(monthCount, 'months').format(DATE_FORMAT)
}
