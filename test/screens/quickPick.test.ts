import { buildPost, buildSet, getTimestamp } from '@test/builders'
import {
  expectText,
  getShownTags,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  renderApp,
  restartApp,
} from '@test/renderApp'

const bread = buildSet({ name: 'Bread', tags: ['#recent', '#old', '#never', '#brand'] })
const tea = buildSet({ name: 'Tea', tags: ['#old', '#tea'] })
const posts = [
  buildPost({ tags: ['#old'], postedAt: getTimestamp({ daysAgo: 9 }) }),
  buildPost({ tags: ['#recent', '#brand'] }),
]

async function openQuickPick(data = {}) {
  const device = await renderApp({ sets: [bread, tea], posts, ...data })
  await pressInOrder(/^Bread, /, 'Quick Pick')
  return device
}

test('tags tapped on and off decide the copy', async () => {
  const device = await openQuickPick()
  for (const tag of ['#old', '#never', '#brand', '#never']) await press(tag, 'checkbox')
  await press('Copy 2 tags')
  expect(device.clipboardText).toBe('#old #brand')
})

test('N tags are the always-keep tags, then the least recently posted', async () => {
  const device = await openQuickPick({
    alwaysKeepTags: ['#brand'],
    settings: { quickPickCount: 3 },
  })
  await pressInOrder('Pick 3 for me', 'Copy 3 tags')
  expect(device.clipboardText).toBe('#brand #never #old')
})

test('N is remembered after a restart', async () => {
  const device = await openQuickPick()
  await press('Decrease the number of tags')
  await restartApp(device)
  await pressInOrder(/^Bread, /, 'Quick Pick')
  expectText('Pick 4 for me')
})

test('several sets from Tools offer each tag once', async () => {
  await renderApp({ sets: [bread, tea] })
  await openTab('Tools')
  await pressInOrder(/^Quick Pick/, 'Choose sets')
  await press(/^Tea/, 'checkbox')
  await press(/^Bread/, 'checkbox')
  await press('Done (2)')
  expect(getShownTags()).toEqual(['#old', '#tea', '#recent', '#never', '#brand'])
})

test('a pick is logged without saving a set', async () => {
  const device = await openQuickPick()
  await press('#never', 'checkbox')
  await pressInOrder('Copy 1 tag', 'Log this post now', 'Save')
  expect(await getStoredData(device)).toMatchObject({
    sets: [bread, tea],
    posts: [...posts, { setId: bread.id, tags: ['#never'] }],
  })
})
