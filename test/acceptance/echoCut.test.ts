import { buildPost, buildSet, getTimestamp } from '@test/builders'
import {
  expectText,
  getLabels,
  getShownTags,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'

const setA = buildSet({ name: 'A', tags: ['#a', '#b', '#c'] })
const setB = buildSet({ name: 'B', tags: ['#b', '#x'] })
const postOfB = buildPost({ setId: setB.id, tags: ['#b', '#x'] })

test('check 4: a tag from a post of another set is carried, and the rest is copied', async () => {
  const device = await renderApp({ sets: [setA, setB], posts: [postOfB] })
  await press('Echo Cut A')

  expect(getLabels(/^Keep #/)).toEqual(['Keep #b'])
  expectText('In 1 post · last with B')
  expect(getShownTags()).toEqual(['#a', '#c', '#b'])

  await press('Copy leftover')
  expect(device.clipboardText).toBe('#a #c')
})

test('check 5: a post outside the window carries nothing', async () => {
  const newerPost = buildPost({ tags: ['#z'], postedAt: getTimestamp({ hoursAgo: 1 }) })
  await renderApp({ sets: [setA, setB], posts: [postOfB, newerPost] })
  await pressInOrder('Echo Cut A', /^Last 10 posts/)
  await press('Last 1 post', 'radio')

  expect(getLabels(/^Keep #/)).toEqual([])
  expect(getShownTags()).toEqual(['#a', '#b', '#c'])
})
