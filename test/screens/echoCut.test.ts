import { buildPost, buildSet, buildTags, getTimestamp } from '@test/builders'
import {
  expectNoText,
  expectText,
  getLabels,
  getShownTags,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
  restartApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'

const set = buildSet({ name: 'Bread', tags: ['#a', '#b', '#c'] })
const buildPostAt = (daysAgo, tags) => buildPost({ postedAt: getTimestamp({ daysAgo }), tags })

async function openEchoCut(posts, data = {}) {
  const device = await renderApp({ sets: [set], posts, ...data })
  await press('Echo Cut Bread')
  return device
}

test('without posts, every tag is leftover', async () => {
  await openEchoCut([])
  expectText('No posts logged yet; nothing to cut')
  expect(getShownTags()).toEqual(set.tags)
})

test('a tag from a post without a set names "No set"', async () => {
  await openEchoCut([buildPostAt(1, ['#b'])])
  expectText('In 1 post · last with No set')
})

test('shows no score and no density advice', async () => {
  await openEchoCut([buildPostAt(1, ['#b'])])
  expectNoText(/%|score|advisory/i)
})

test('a kept tag returns to its original index', async () => {
  const device = await openEchoCut([buildPostAt(1, ['#a', '#b'])])
  await pressInOrder('Keep #b', 'Copy leftover')
  expect(device.clipboardText).toBe('#b #c')
})

test('a kept tag can be cut again', async () => {
  const device = await openEchoCut([buildPostAt(1, ['#b'])])
  await pressInOrder('Keep #b', 'Cut #b, kept', 'Copy leftover')
  expect(device.clipboardText).toBe('#a #c')
})

test('a kept tag stays kept across a window change', async () => {
  await openEchoCut([buildPostAt(1, ['#x']), buildPostAt(2, ['#b'])], {
    settings: { echoWindow: 2 },
  })
  await pressInOrder('Keep #b', 'Decrease the window', 'Increase the window')
  expect(getLabels(/^(Cut|Keep) #/)).toEqual(['Cut #b, kept'])
})

test('the window selector leaves the default unchanged', async () => {
  const device = await openEchoCut([])
  await press('Increase the window')
  expectText('Last 11 posts')
  expect((await getStoredData(device)).settings.echoWindow).toBe(10)
})

test.each([
  [1, 'Decrease the window'],
  [50, 'Increase the window'],
])('the window stops at %i', async (echoWindow, name) => {
  await openEchoCut([], { settings: { echoWindow } })
  expect(screen.getByRole('button', { name })).toBeDisabled()
})

test('"Log this post now" logs the copied tags with the set', async () => {
  const device = await openEchoCut([buildPostAt(1, ['#b'])])
  await pressInOrder('Copy leftover', 'Log this post now', 'Save')
  expect((await getStoredData(device)).posts[1]).toMatchObject({
    setId: set.id,
    tags: ['#a', '#c'],
    postedAt: getTimestamp(),
  })
})

describe('when every tag is carried', () => {
  const posts = [buildPostAt(1, ['#a']), buildPostAt(2, ['#b', '#c'])]

  test('Copy is disabled and the screen says why', async () => {
    await openEchoCut(posts)
    expectText('All tags carried over.')
    expect(screen.getByRole('button', { name: 'Copy leftover' })).toBeDisabled()
  })

  test.each([
    [/^Use a smaller window/, '#b #c'],
    ['Keep all', '#a #b #c'],
  ])('%s leaves tags to copy', async (name, expectedText) => {
    const device = await openEchoCut(posts)
    await pressInOrder(name, 'Copy leftover')
    expect(device.clipboardText).toBe(expectedText)
  })

  test('another set can be tried', async () => {
    await openEchoCut(posts, { sets: [set, buildSet({ name: 'Tea', tags: ['#tea'] })] })
    await press('Try another set')
    await press(/^Tea/, 'radio')
    expect(getShownTags()).toEqual(['#tea'])
  })

  test('Quick Pick opens with the set', async () => {
    await openEchoCut(posts)
    await press(/^Quick Pick/)
    expect(getLabels(/^Change sets/)).toEqual(['Change sets: Bread'])
  })
})

describe('Always keep', () => {
  const posts = [buildPostAt(1, ['#a', '#b'])]

  test('a marked tag starts as leftover from then on', async () => {
    const device = await openEchoCut(posts)
    await press('Always keep #b')
    await restartApp(device)
    await press('Echo Cut Bread')
    expect(getLabels(/^(Cut|Keep) #/)).toEqual(['Cut #b, always kept', 'Keep #a'])
  })

  test('cutting the tag for one post leaves it marked', async () => {
    const device = await openEchoCut(posts, { alwaysKeepTags: ['#b'] })
    await pressInOrder('Cut #b, always kept', 'Copy leftover')
    expect(device.clipboardText).toBe('#c')
    expect((await getStoredData(device)).alwaysKeepTags).toEqual(['#b'])
  })

  test('a 201st tag is refused with the limit', async () => {
    await openEchoCut(posts, { alwaysKeepTags: buildTags(200) })
    await press('Always keep #b')
    expectText(/up to 200 tags/)
  })
})
