import { buildPlanEntry, buildPost, buildSet } from '@test/builders'
import {
  expectText,
  fillField,
  getLabels,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  startApp,
} from '@test/renderApp'
import { createSeededDevice } from '@test/storeHelpers'

const bread = buildSet({ name: 'Bread' })
const tea = buildSet({ name: 'Tea' })
const getDays = () => getLabels(/^\w+day \d/)

async function openPlanner(data = {}, firstWeekday = 1) {
  const device = await createSeededDevice({ sets: [bread, tea], ...data })
  device.firstWeekday = firstWeekday
  await startApp(device)
  await openTab('Planner')
  return device
}

test.each([
  [6, 'Saturday 9 January'],
  [0, 'Sunday 10 January'],
  [1, 'Monday 11 January'],
])('a first weekday of %i starts the week on %s', async (firstWeekday, expectedDay) => {
  await openPlanner({}, firstWeekday)
  expect(getDays()[0]).toBe(`${expectedDay}, nothing planned`)
})

test('the arrows cross the year boundary', async () => {
  await openPlanner()
  await pressInOrder('Previous week', 'Previous week')
  expect(getDays()[0]).toBe('Monday 28 December 2026, nothing planned')
})

test('the calendar jumps to the week of a date', async () => {
  await openPlanner()
  await pressInOrder(/^Choose a week/, 'Next month')
  await press('Thursday 18 February', 'radio')
  expectText('15 – 21 February')
})

test('"This week" returns from another week', async () => {
  await openPlanner()
  await pressInOrder('Next week', 'This week')
  expectText('11 – 17 January')
})

test('a day stores several sets and a note', async () => {
  const device = await openPlanner()
  await press(/^Friday/)
  await press(/^Tea/, 'checkbox')
  await press(/^Bread/, 'checkbox')
  await fillField('Note for the day', 'By 9')
  await press('Save')
  expect(getLabels(/^Friday/)).toEqual(['Friday 15 January, Tea, Bread, By 9'])
  expect((await getStoredData(device)).plan).toMatchObject([
    { date: '2027-01-15', setIds: [tea.id, bread.id], note: 'By 9' },
  ])
})

test("a day's sets can be searched", async () => {
  await openPlanner()
  await press(/^Friday/)
  await fillField('Search sets', 'te')
  expect(getLabels(/./, 'checkbox')).toEqual(['Tea, 3 tags'])
})

test('a note past 280 characters is refused', async () => {
  await openPlanner()
  await press(/^Friday/)
  await fillField('Note for the day', 'a'.repeat(281))
  await press('Save')
  expectText('Use up to 280 characters. This has 281.')
})

test('a planned set is checked only on the day it was logged', async () => {
  const plan = ['2027-01-11', '2027-01-12'].map(date =>
    buildPlanEntry({ date, setIds: [bread.id] }),
  )
  await openPlanner({ plan, posts: [buildPost({ setId: bread.id })] })
  expect(getDays().slice(0, 2)).toEqual([
    'Monday 11 January, Bread',
    'Tuesday 12 January, Bread (logged)',
  ])
})

test('"Copy previous week" fills only empty days', async () => {
  const previousWeek = ['2027-01-04', '2027-01-05'].map(date =>
    buildPlanEntry({ date, setIds: [bread.id] }),
  )
  await openPlanner({
    plan: [...previousWeek, buildPlanEntry({ date: '2027-01-12', note: 'Day off' })],
  })
  await press('Copy previous week')
  expect(getDays().slice(0, 2)).toEqual(['Monday 11 January, Bread', 'Tuesday 12 January, Day off'])
})
