import min from 'lodash/min'
import { MILLISECONDS_PER_DAY } from './calendar'
import type { AppData } from './models'

export const EXPORT_REMINDER_DAY_COUNT = 30

/**
 * True if there is data and EXPORT_REMINDER_DAY_COUNT days have passed since the last export or
 * dismissal. Before the first of either, the days count from the first stored record.
 */
export function isExportReminderDue(
  { sets, posts, plan, settings }: Pick<AppData, 'sets' | 'posts' | 'plan' | 'settings'>,
  now: string,
): boolean {
  const firstRecordAt = min([
    sets[0]?.createdAt,
    posts[0]?.updatedAt ?? posts[0]?.postedAt,
    plan[0]?.updatedAt,
  ])
  if (!firstRecordAt) return false
  const resetTimestamps = [settings.lastExportedAt, settings.exportReminderDismissedAt]
  const start = resetTimestamps.filter(Boolean).sort().at(-1) ?? firstRecordAt
  return Date.parse(now) - Date.parse(start) >= EXPORT_REMINDER_DAY_COUNT * MILLISECONDS_PER_DAY
}
