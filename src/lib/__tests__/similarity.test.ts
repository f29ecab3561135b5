import { buildTags } from '@test/builders'
import { blendSets, compareTags, getSimilarityPercent, reachesSimilarity } from '../similarity'

test('two empty sets have a similarity of 0', () => {
  expect(getSimilarityPercent(compareTags([], []))).toBe(0)
})

test('unequal sets never show 100%', () => {
  expect(getSimilarityPercent(compareTags(buildTags(200), buildTags(199)))).toBe(99)
})

test('sets that share a tag never show 0%', () => {
  expect(getSimilarityPercent({ sharedCount: 1, unionCount: 399 })).toBe(1)
})

test.each([
  [7, 10, true],
  [139, 200, false],
])(
  '%i of %i reaching 70 percent is %s, although both round to 70',
  (sharedCount, unionCount, expected) => {
    expect(reachesSimilarity({ sharedCount, unionCount }, 70)).toBe(expected)
  },
)

test('a blend keeps first-seen order across the sets', () => {
  expect(blendSets([{ tags: ['#c', '#b'] }, { tags: ['#a', '#b'] }]).tags).toEqual([
    '#c',
    '#b',
    '#a',
  ])
})

test('a blend stops at 200 tags and counts the rest', () => {
  expect(blendSets([{ tags: buildTags(150) }, { tags: buildTags(60, 'other') }])).toMatchObject({
    tags: { length: 200 },
    droppedCount: 10,
  })
})

test('a blend keeps the spellings of its sets', () => {
  expect(
    blendSets([{ tags: ['#ab'] }, { tags: ['#ab'], spellings: { '#ab': '#AB' } }]).spellings,
  ).toEqual({ '#ab': '#AB' })
})
