import { execFileSync } from 'node:child_process'
import { getWeekDates } from '../calendar'
import { formatWeekRange } from '../dateFormat'

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const calendar = require('./src/lib/calendar.ts')
    const plan = require('./src/lib/plan.ts')
    console.log(JSON.stringify(${expression}))`
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
  })
  return JSON.parse(output.toString())
}

test.each([
  ['Saturday', 6, '2026-12-26', '2027-01-01'],
  ['Sunday', 0, '2026-12-27', '2027-01-02'],
  ['Monday', 1, '2026-12-28', '2027-01-03'],
])(
  'a week that starts on %s spans the year boundary',
  (_name, firstWeekday, firstDate, lastDate) => {
    expect(getWeekDates('2027-01-01', firstWeekday)).toMatchObject({
      length: 7,
      0: firstDate,
      6: lastDate,
    })
  },
)

test('a week in another year is formatted with that year', () => {
  expect(formatWeekRange('2026-12-28', '2026-12-01')).toBe('28 Dec – 3 Jan 2027')
})

test.each([
  ['America/New_York', ['03-08', '03-09', '03-10', '03-11', '03-12', '03-13', '03-14']],
  ['Europe/Berlin', ['10-25', '10-26', '10-27', '10-28', '10-29', '10-30', '10-31']],
  ['America/Santiago', ['08-30', '08-31', '09-01', '09-02', '09-03', '09-04', '09-05']],
])('the week of a daylight saving change in %s has 7 consecutive dates', (timeZone, days) => {
  const expectedDates = days.map(day => `2027-${day}`)
  expect(evaluateInTimeZone(timeZone, `calendar.getWeekDates('${expectedDates[6]}', 1)`)).toEqual(
    expectedDates,
  )
})

test('a post in the 25th hour of a day is logged on that local date', () => {
  const posts = JSON.stringify([{ postedAt: '2027-11-08T04:30:00.000Z', setId: 'set' }])
  expect(
    evaluateInTimeZone(
      'America/New_York',
      `[...plan.getLoggedSetIdsByDate(${posts}, '2027-11-01', 7).keys()]`,
    ),
  ).toEqual(['2027-11-07'])
})

test('moving a post across a daylight saving change keeps its local time', () => {
  expect(
    evaluateInTimeZone(
      'America/New_York',
      "calendar.setLocalDate('2027-01-31T14:00:00.000Z', '2027-04-30')",
    ),
  ).toBe('2027-04-30T13:00:00.000Z')
})
