import { buildPost, buildSet, getTimestamp } from '@test/builders'
import {
  expectText,
  fillField,
  getLabels,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'

const sets = [
  buildSet({ name: 'Bread', tags: ['#rye', '#levain'] }),
  buildSet({ name: 'Cake', tags: ['#rye'] }),
]
const posts = [
  buildPost({ tags: ['#rye'], likes: 10, postedAt: getTimestamp({ daysAgo: 5 }) }),
  buildPost({ tags: ['#rye'], postedAt: getTimestamp({ daysAgo: 4 }) }),
  buildPost({ tags: ['#tea'], likes: 30 }),
]
const getTags = () => getLabels(/^#/).map(label => label.split(',')[0])

async function openTagHistory() {
  const device = await renderApp({ sets, posts })
  await openTab('History')
  await openTab('By tag')
  await screen.findByText('3 tags')
  return device
}

test('a row gives the times posted, last post, sets and average', async () => {
  await openTagHistory()
  expect(getLabels(/^#rye/)).toEqual([
    '#rye, 2 posts, latest 9 Jan, in 2 sets, average likes 10 over 1 post',
  ])
})

test.each([
  ['Most posted', ['#rye', '#tea', '#levain']],
  ['Last posted', ['#tea', '#rye', '#levain']],
  ['A to Z', ['#levain', '#rye', '#tea']],
  ['Average likes', ['#tea', '#rye', '#levain']],
])('sorts by %s', async (name, expectedTags) => {
  await openTagHistory()
  await press(/^Sort tags/)
  await press(name, 'radio')
  expect(getTags()).toEqual(expectedTags)
})

test('searches the tags', async () => {
  await openTagHistory()
  await fillField('Search tags', 'LEV')
  expect(getTags()).toEqual(['#levain'])
})

test('a tag lists the sets that contain it', async () => {
  await openTagHistory()
  await press(/^#rye/)
  expect(getLabels(/, \d tags?$/)).toEqual(['Bread, 2 tags', 'Cake, 1 tag'])
})

test('a confirmed rename changes every set and no post', async () => {
  const device = await openTagHistory()
  await pressInOrder(/^#rye/, 'Rename in every set')
  await fillField('New tag', 'ryebread')
  await pressInOrder('Continue', 'Rename in 2 sets')
  expect(await getStoredData(device)).toMatchObject({
    sets: [{ tags: ['#ryebread', '#levain'] }, { tags: ['#ryebread'] }],
    posts,
  })
})

test('a rename to an invalid tag is refused', async () => {
  await openTagHistory()
  await pressInOrder(/^#rye/, 'Rename in every set')
  await fillField('New tag', '123')
  await press('Continue')
  expectText('Only digits.')
})

test('a confirmed removal changes every set and no post', async () => {
  const device = await openTagHistory()
  await pressInOrder(/^#rye/, 'Remove from every set', 'Remove from 2 sets')
  expect(await getStoredData(device)).toMatchObject({
    sets: [{ tags: ['#levain'] }, { tags: [] }],
    posts,
  })
})
