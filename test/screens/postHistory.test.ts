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

const bread = buildSet({ name: 'Bread', tags: ['#rye', '#levain'] })
const posts = [
  buildPost({
    setId: bread.id,
    tags: ['#rye'],
    platform: 'Instagram',
    likes: 10,
    postedAt: getTimestamp({ daysAgo: 5 }),
  }),
  buildPost({
    setId: bread.id,
    tags: ['#rye'],
    platform: 'TikTok',
    likes: 15,
    saves: 0,
    postedAt: getTimestamp({ hoursAgo: 1 }),
  }),
  buildPost({ tags: ['#tea'], platform: 'instagram', postedAt: getTimestamp({ daysAgo: 1 }) }),
  buildPost({
    setId: bread.id,
    tags: ['#rye'],
    platform: 'Threads',
    postedAt: getTimestamp({ daysAgo: 1, hoursAgo: 2 }),
  }),
]
const getPlatforms = () => getLabels(/, \d+:\d\d, /).map(label => label.split(', ')[2])

async function openHistory(data = {}) {
  const device = await renderApp({ sets: [bread], posts, ...data })
  await openTab('History')
  return device
}

describe('Posts', () => {
  test('lists the newest first', async () => {
    await openHistory()
    expect(getPlatforms()).toEqual(['TikTok', 'instagram', 'Threads', 'Instagram'])
  })

  test('has one heading for each day', async () => {
    await openHistory()
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Friday 8 January',
    ])
  })

  test('marks a future post', async () => {
    await openHistory({ posts: [buildPost({ postedAt: getTimestamp({ daysAgo: -2 }) })] })
    expectText(/^Future date/)
  })

  test.each([
    [/^Filter by set/, /^Bread/, ['TikTok', 'Threads', 'Instagram']],
    [/^Filter by set/, 'No set', ['instagram']],
    [/^Filter by platform/, 'instagram', ['instagram', 'Instagram']],
  ])('%s with %s narrows the list', async (chipName, optionName, expectedPlatforms) => {
    await openHistory()
    await press(chipName)
    await press(optionName, 'radio')
    expect(getPlatforms()).toEqual(expectedPlatforms)
  })

  test('"No outcomes" narrows the list', async () => {
    await openHistory()
    await press('No outcomes', 'checkbox')
    expect(getPlatforms()).toEqual(['instagram', 'Threads'])
  })

  test('logs a post without a set', async () => {
    await openHistory({ posts: [] })
    await press('Log a post')
    await fillField('Tags posted', '#solo')
    await press('Save')
    expect(getLabels(/^No set/)).toEqual(['No set, 12:00, 1 tag, Add outcomes'])
  })
})

describe('a logged post', () => {
  test('shows its edit in the list', async () => {
    await openHistory()
    await press(/Threads/)
    await fillField('Likes', '7')
    await fillField('Tags posted', '#a #b')
    await press('Save')
    expect(getLabels(/Threads/)).toEqual(['Bread, 10:00, Threads, 2 tags, Likes 7'])
  })

  test('can be deleted', async () => {
    await openHistory()
    await pressInOrder(/Threads/, 'Delete post')
    expect(getPlatforms()).toEqual(['TikTok', 'instagram', 'Instagram'])
  })

  test('is restored by Undo', async () => {
    const device = await openHistory()
    await pressInOrder(/TikTok/, 'Delete post', 'Undo')
    expect((await getStoredData(device)).posts).toEqual(posts)
  })

  test('copies its own tags', async () => {
    const device = await openHistory()
    await pressInOrder(/TikTok/, 'Copy tags')
    expect(device.clipboardText).toBe('#rye')
  })

  test('is logged for another platform without its outcomes', async () => {
    const device = await openHistory()
    await pressInOrder(/TikTok/, 'Log for another platform')
    await fillField('Platform', 'Mastodon')
    await press('Save')
    expect((await getStoredData(device)).posts[4]).toMatchObject({
      setId: bread.id,
      tags: ['#rye'],
      platform: 'Mastodon',
      likes: null,
    })
  })

  test('"Save and next" saves and opens the next post without outcomes', async () => {
    const device = await openHistory()
    await press(/^No set/)
    await fillField('Likes', '3')
    await press('Save and next')
    expect(screen.getByLabelText('Platform')).toHaveDisplayValue('Threads')
    expect((await getStoredData(device)).posts[2].likes).toBe(3)
  })
})

describe('By set', () => {
  test('averages each outcome over the posts that have it', async () => {
    await openHistory()
    await openTab('By set')
    expectText('3 uses')
    expect(getLabels(/: /, 'radio')).toEqual([
      'Likes: 12.5, 2 posts',
      'Comments: none, 0 posts',
      'Saves: 0, 1 post',
      'Reach: none, 0 posts',
    ])
  })

  test('charts the chosen outcome with a text alternative', async () => {
    await openHistory()
    await openTab('By set')
    await press(/^Saves/, 'radio')
    expect(getLabels(/./, 'img')).toEqual([
      'Saves per post. 8 Jan: not logged; 12 Jan: not logged; 13 Jan: 0',
    ])
  })
})
