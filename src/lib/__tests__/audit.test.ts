import { buildPost, buildSet, buildTags, getTimestamp } from '@test/builders'
import { findCautions, findOverlaps, measureReuse } from '../audit'

const now = getTimestamp()
const buildUse = age => buildPost({ setId: 'set', postedAt: getTimestamp(age) })

test.each([
  [30, false],
  [31, true],
])('the tag count caution for %i tags is %s', (tagCount, expected) => {
  expect(findCautions(buildTags(tagCount), new Set()).hasManyTags).toBe(expected)
})

test('cautions list long, digit-only and flagged tags', () => {
  const longTag = `#${'a'.repeat(101)}`
  expect(
    findCautions([longTag, `#${'b'.repeat(100)}`, '#123', '#f4f'], new Set(['#f4f'])),
  ).toMatchObject({
    longTags: [longTag],
    digitOnlyTags: ['#123'],
    flaggedTags: ['#f4f'],
  })
})

test('reuse counts the last 7 × 24 and 30 × 24 hours', () => {
  const posts = [
    { daysAgo: 7 },
    { daysAgo: 7, hoursAgo: 1 },
    { daysAgo: 30 },
    { daysAgo: 30, hoursAgo: 1 },
  ].map(buildUse)
  expect(measureReuse('set', posts, now)).toEqual({
    last7DaysCount: 1,
    last30DaysCount: 3,
    lastUsedAt: getTimestamp({ daysAgo: 7 }),
  })
})

test('reuse ignores future posts and other sets', () => {
  expect(measureReuse('set', [buildUse({ daysAgo: -1 }), buildPost()], now)).toEqual({
    last7DaysCount: 0,
    last30DaysCount: 0,
  })
})

test('overlap lists the other sets from a similarity of 0.5, highest first', () => {
  const [set, half, third, same] = [['#a', '#b'], ['#a'], ['#a', '#c'], ['#b', '#a']].map(tags =>
    buildSet({ tags }),
  )
  expect(findOverlaps(set, [set, half, third, same]).map(overlap => overlap.set)).toEqual([
    same,
    half,
  ])
})
