import { buildPost, getTimestamp } from '@test/builders'
import * as fc from 'fast-check'
import { computeEchoCut, findSmallerWindow } from '../echoCut'

const buildPostAt = (daysAgo, tags, setId = null) =>
  buildPost({ postedAt: getTimestamp({ daysAgo }), tags, setId })

describe('computeEchoCut', () => {
  test('lists only candidate tags as carried, in candidate order', () => {
    const { carriedTags } = computeEchoCut(
      ['#a', '#b', '#c'],
      [buildPostAt(1, ['#x', '#c', '#a'])],
      10,
    )
    expect(carriedTags.map(({ tag }) => tag)).toEqual(['#a', '#c'])
  })

  test('counts the posts of a tag and names the set of the newest', () => {
    const posts = [buildPostAt(1, ['#a'], 'newer'), buildPostAt(2, ['#a'], 'older')]
    expect(computeEchoCut(['#a'], posts, 10).carriedTags).toEqual([
      { tag: '#a', postCount: 2, lastSetId: 'newer' },
    ])
  })

  test('selects the window by postedAt, not by logging order', () => {
    const posts = [buildPostAt(1, ['#a']), buildPostAt(5, ['#b'])]
    expect(computeEchoCut(['#a', '#b'], posts, 1).leftoverTags).toEqual(['#b'])
  })

  test('compares postedAt as an instant', () => {
    const posts = [
      buildPost({ postedAt: '2027-01-01T09:00:00Z', tags: ['#a'] }),
      buildPost({ postedAt: '2027-01-01T12:00:00+05:00', tags: ['#b'] }),
    ]
    expect(computeEchoCut(['#a', '#b'], posts, 1).leftoverTags).toEqual(['#b'])
  })

  test('takes the post logged later as newer on a tie', () => {
    const posts = [buildPostAt(1, ['#a']), buildPostAt(1, ['#b'])]
    expect(computeEchoCut(['#a', '#b'], posts, 1).leftoverTags).toEqual(['#a'])
  })

  test('counts a future-dated post in the window', () => {
    const posts = [buildPostAt(-3, ['#a']), buildPostAt(1, ['#b'])]
    expect(computeEchoCut(['#a', '#b'], posts, 1).leftoverTags).toEqual(['#b'])
  })

  test('leaves exactly the tags that no post in the window has', () => {
    const tagLists = fc.shuffledSubarray(['#a', '#b', '#c', '#d', '#e'])
    fc.assert(
      fc.property(
        tagLists,
        fc.array(tagLists),
        fc.integer({ min: 1, max: 5 }),
        (tags, postTags, windowSize) => {
          const posts = postTags.map((list, index) => buildPostAt(index, list))
          const usedTags = postTags.slice(0, windowSize).flat()
          expect(computeEchoCut(tags, posts, windowSize).leftoverTags).toEqual(
            tags.filter(tag => !usedTags.includes(tag)),
          )
        },
      ),
      { seed: 1 },
    )
  })
})

describe('findSmallerWindow', () => {
  test('returns the largest window that leaves a tag', () => {
    const posts = [buildPostAt(1, ['#a']), buildPostAt(2, ['#x']), buildPostAt(3, ['#b'])]
    expect(findSmallerWindow(['#a', '#b'], posts, 10)).toBe(2)
  })

  test('returns null if the newest post has every tag', () => {
    expect(findSmallerWindow(['#a'], [buildPostAt(1, ['#a'])], 10)).toBeNull()
  })
})
