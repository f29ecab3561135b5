import { buildPlanEntry, buildPost, buildSet, getTimestamp } from '@test/builders'
import {
  expectNoText,
  expectText,
  fillField,
  getLabels,
  getLibraryNames,
  getShownTags,
  openTab,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'

test('check 1: a fresh install has an empty Library, History and Planner', async () => {
  await renderApp()
  expectText('No sets yet')

  await openTab('History')
  expectText('No posts logged.')

  await openTab('Planner')
  expect(getLabels(/nothing planned$/)).toHaveLength(7)
})

test('check 2: Clean normalizes a pasted block and reports what it removed', async () => {
  await renderApp()
  await press('Create set')
  await fillField('Paste or type tags', '#Travel travel, ##sun 123 #sun!')
  await press('Clean')

  expect(getShownTags()).toEqual(['#travel', '#sun'])
  expectText('Added 2, removed 2 duplicates, 1 invalid')
})

test('check 3: Copy with the new line separator writes one tag a line, in order', async () => {
  const device = await renderApp({ sets: [buildSet({ name: 'A', tags: ['#c', '#a', '#b'] })] })
  await press('Settings')
  await press('New line between tags', 'radio')
  await pressInOrder('Back', 'Copy A')

  expect(device.clipboardText).toBe('#c\n#a\n#b')
})

test('check 9: deleting a set clears it from the plan and from its posts', async () => {
  const set = buildSet({ name: 'Bread' })
  await renderApp({
    sets: [set],
    posts: [buildPost({ setId: set.id })],
    plan: [buildPlanEntry({ date: '2027-01-13', setIds: [set.id] })],
  })
  await pressInOrder('More actions for Bread', 'Delete', 'Delete set')

  await openTab('Planner')
  expect(getLabels(/^Wednesday/)).toEqual(['Wednesday 13 January, today, nothing planned'])
  await openTab('History')
  expectText('No set')
  expectNoText('Bread')
})

test('check 10: a pinned set is the first result of a search for its tag', async () => {
  await renderApp({
    sets: [
      buildSet({ name: 'Newer', tags: ['#sun'], updatedAt: getTimestamp() }),
      buildSet({ name: 'Older', tags: ['#sun'] }),
      buildSet({ name: 'Unrelated', tags: ['#rain'] }),
    ],
  })
  await pressInOrder('More actions for Older', 'Pin')
  await fillField('Search sets and tags', 'SUN')

  expect(getLibraryNames()).toEqual(['Older', 'Newer'])
})
