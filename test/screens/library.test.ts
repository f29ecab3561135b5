import { buildPlanEntry, buildPost, buildSet, getTimestamp } from '@test/builders'
import {
  changeAppState,
  expectNoText,
  expectText,
  fillField,
  getLabels,
  getLibraryNames,
  press,
  pressInOrder,
  renderApp,
  restartApp,
  startApp,
} from '@test/renderApp'
import { createSeededDevice } from '@test/storeHelpers'
import { screen, waitFor } from '@testing-library/react-native'
import times from 'lodash/times'

const bread = buildSet({ name: 'Bread', tags: ['#rye', '#levain'], favorite: true })
const coffee = buildSet({ name: 'Coffee', tags: ['#latte', '#ryecake'], pinned: true })

test('a row gives the flags, tag count and last use, ignoring future posts', async () => {
  const posts = [5, -2].map(daysAgo =>
    buildPost({ setId: bread.id, postedAt: getTimestamp({ daysAgo }) }),
  )
  await renderApp({ sets: [bread], posts })
  expect(getLabels(/^Bread, /)).toEqual(['Bread, favorite, 2 tags, Used 8 Jan'])
})

test.each([
  ['Pinned', ['Coffee']],
  ['Favorites', ['Bread']],
])('the %s chip filters the sets', async (chipLabel, expectedNames) => {
  await renderApp({ sets: [bread, coffee] })
  await press(chipLabel, 'radio')
  expect(getLibraryNames()).toEqual(expectedNames)
})

test('a search combines with the chip and shows the matching tag', async () => {
  await renderApp({ sets: [bread, coffee] })
  await press('Pinned', 'radio')
  await fillField('Search sets and tags', 'rye')
  expect(getLabels(/ tags, /)).toEqual(['Coffee, pinned, #ryecake, 2 tags, Never used'])
})

test('a search without a match offers all sets again', async () => {
  await renderApp({ sets: [bread] })
  await fillField('Search sets and tags', 'zebra')
  expectText('No matches')
  await press('Show all sets')
  expect(getLibraryNames()).toEqual(['Bread'])
})

test('a late layout event of a row that a search removed is ignored', async () => {
  await renderApp({ sets: [bread, coffee] })
  const cells = screen.container.queryAll(({ props }) => props.onLayout && props.style?.top > 0)
  const { onLayout } = cells[0].props
  await fillField('Search sets and tags', 'latte')
  expect(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow()
})

test('Copy joins the tags with spaces and confirms it', async () => {
  const device = await renderApp({ sets: [bread] })
  await press('Copy Bread')
  expect(device.clipboardText).toBe('#rye #levain')
  expectText('2 tags copied')
})

test('a failed clipboard write is not confirmed or recorded', async () => {
  const device = await renderApp({ sets: [bread] })
  device.writeClipboard = () => Promise.reject(new Error('denied'))
  await press('Copy Bread')
  expectText('Couldn’t copy; try again')
  expectNoText(/^Copied /)
})

test('Copy is disabled for a set without tags', async () => {
  await renderApp({ sets: [buildSet({ name: 'Empty', tags: [] })] })
  expect(screen.getByRole('button', { name: 'Copy Empty' })).toBeDisabled()
})

test('Duplicate adds a copy', async () => {
  await renderApp({ sets: [bread] })
  await pressInOrder('More actions for Bread', 'Duplicate')
  expect(getLibraryNames()).toEqual(['Bread copy', 'Bread'])
})

test('the delete confirmation counts the posts and planned days', async () => {
  await renderApp({
    sets: [bread],
    posts: times(2, () => buildPost({ setId: bread.id })),
    plan: [buildPlanEntry({ setIds: [bread.id] })],
  })
  await pressInOrder('More actions for Bread', 'Delete')
  expectText(/2 posts and 1 planned day\./)
})

test('a cancelled delete keeps the set', async () => {
  await renderApp({ sets: [bread] })
  await pressInOrder('More actions for Bread', 'Delete', 'Cancel')
  expect(getLibraryNames()).toEqual(['Bread'])
})

test.each([[['New set']], [[/^More actions/, 'Duplicate']]])(
  '%s names the limit of 1,000 sets',
  async names => {
    await renderApp({ sets: times(1_000, () => buildSet()) })
    await pressInOrder(...names)
    expectText(/holds up to 1,000 sets/)
  },
)

describe('the Today card', () => {
  const data = {
    sets: [bread, coffee],
    plan: [
      buildPlanEntry({ setIds: [bread.id] }),
      buildPlanEntry({ date: '2027-01-14', setIds: [coffee.id] }),
    ],
  }

  test("copies today's set", async () => {
    const device = await renderApp(data)
    await press('Copy today’s set Bread')
    expect(device.clipboardText).toBe('#rye #levain')
  })

  test("opens Echo Cut for today's set", async () => {
    await renderApp(data)
    await press('Echo Cut today’s set Bread')
    expect(getLabels(/^Change set/)).toEqual(['Change set: Bread'])
  })

  test('moves on when the app returns after midnight', async () => {
    const device = await renderApp(data)
    device.currentTime = new Date(2027, 0, 14, 0, 5)
    await changeAppState('active')
    expect(getLabels(/^Copy today/)).toEqual(['Copy today’s set Coffee'])
  })

  test('moves on at midnight while the app is open', async () => {
    const device = await createSeededDevice(data)
    device.currentTime = new Date(2027, 0, 13, 23, 59, 59, 950)
    await startApp(device)
    device.currentTime = new Date(2027, 0, 14)
    expect(await screen.findByRole('button', { name: 'Copy today’s set Coffee' })).toBeOnTheScreen()
  })
})

describe('the export reminder', () => {
  const data = { sets: [buildSet({ createdAt: getTimestamp({ daysAgo: 31 }) })] }

  test('exports a backup and goes away', async () => {
    const device = await renderApp(data)
    await press('Export')
    await waitFor(() => expect(device.sharedFiles).toHaveLength(1))
    expectNoText('Time for a backup')
  })

  test('stays dismissed after a restart', async () => {
    const device = await renderApp(data)
    await press('Dismiss the backup reminder')
    await restartApp(device)
    expectNoText('Time for a backup')
  })
})
