import { buildAppData, buildSet, getTimestamp } from '@test/builders'
import { isExportReminderDue } from '../exportReminder'

const oldSets = [buildSet({ createdAt: getTimestamp({ daysAgo: 90 }) })]

test.each([
  ['no data', {}, false],
  ['new data', { sets: [buildSet()] }, false],
  ['old data never exported', { sets: oldSets }, true],
  [
    'an export 29 days ago',
    { sets: oldSets, settings: { lastExportedAt: getTimestamp({ daysAgo: 29 }) } },
    false,
  ],
  [
    'an export 30 days ago',
    { sets: oldSets, settings: { lastExportedAt: getTimestamp({ daysAgo: 30 }) } },
    true,
  ],
  [
    'a dismissal 29 days ago',
    { sets: oldSets, settings: { exportReminderDismissedAt: getTimestamp({ daysAgo: 29 }) } },
    false,
  ],
])('decides on the reminder for %s', (_description, data, expected) => {
  expect(isExportReminderDue(buildAppData(data), getTimestamp())).toBe(expected)
})
