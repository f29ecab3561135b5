import { buildPost, buildSet } from '@test/builders'
import {
  expectText,
  getLabels,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'
import times from 'lodash/times'

const set = buildSet({ name: 'Bread' })

async function openSet(data = {}) {
  const device = await renderApp({ sets: [set], ...data })
  await press(/^Bread, /)
  return device
}

test.each([
  ['Pin', 'pinned'],
  ['Favorite', 'favorite'],
])('%s turns on and is stored', async (name, flag) => {
  const device = await openSet()
  await press(name, 'switch')
  expect(screen.getByRole('switch', { name })).toBeChecked()
  expect((await getStoredData(device)).sets[0][flag]).toBe(true)
})

test('Copy writes the tags', async () => {
  const device = await openSet()
  await press('Copy')
  expect(device.clipboardText).toBe('#a #b #c')
})

test('Duplicate offers to open the copy', async () => {
  await openSet()
  await pressInOrder('Duplicate', 'Open')
  expect(screen.getByRole('heading', { name: 'Bread copy' })).toBeOnTheScreen()
})

test('"Compare with…" starts from this set', async () => {
  await openSet()
  await press('Compare with…')
  expect(getLabels(/ set [AB]/)).toEqual(['Change set A: Bread', 'Choose set B'])
})

test('"See all" opens History filtered by this set', async () => {
  await openSet({ posts: [...times(4, () => buildPost({ setId: set.id })), buildPost()] })
  await press('See all 4')
  expect(getLabels(/Add outcomes$/)).toHaveLength(4)
  expect(getLabels(/^Filter by set/)).toEqual(['Filter by set: Bread'])
})

test('Echo Cut says so if its set was deleted on a screen above it', async () => {
  await openSet()
  await pressInOrder('Duplicate', 'Echo Cut', /^Change set/)
  await press(/^Bread copy/, 'radio')
  await pressInOrder('Open', 'Delete', 'Delete set')
  expectText('Set deleted')
})

test('Delete returns to the Library', async () => {
  await openSet()
  await pressInOrder('Delete', 'Delete set')
  expectText('No sets yet')
})
