import { buildSet, buildTags } from '@test/builders'
import * as fc from 'fast-check'
import intersection from 'lodash/intersection'
import range from 'lodash/range'
import { findRedundantPairs } from '../redundancy'

const buildSets = (...tagLists) =>
  tagLists.map((tags, index) => buildSet({ id: `s${index}`, tags }))
const describePair = (kind, firstId, secondId) =>
  [kind, ...(kind === 'subset' ? [firstId, secondId] : [firstId, secondId].sort())].join(' ')

async function describeScan(sets) {
  const pairs = await findRedundantPairs(sets)
  return pairs.map(pair => describePair(pair.kind, pair.firstSetId, pair.secondSetId))
}

function describePairwiseScan(sets) {
  return sets.flatMap((set, index) =>
    sets.slice(0, index).flatMap(other => {
      const [small, large] = set.tags.length <= other.tags.length ? [set, other] : [other, set]
      const sharedCount = intersection(small.tags, large.tags).length
      const unionCount = small.tags.length + large.tags.length - sharedCount
      if (sharedCount === 0) return []
      if (sharedCount === unionCount) return describePair('identical', small.id, large.id)
      if (sharedCount === small.tags.length) return describePair('subset', small.id, large.id)
      return sharedCount * 10 >= unionCount * 7 ? describePair('similar', small.id, large.id) : []
    }),
  )
}

test('lists sets with the same tags once, as identical', async () => {
  expect(await describeScan(buildSets(['#a', '#b'], ['#b', '#a']))).toEqual(['identical s0 s1'])
})

test('lists a subset however small its similarity', async () => {
  expect(await describeScan(buildSets(buildTags(200), buildTags(1)))).toEqual(['subset s1 s0'])
})

test('lists a similarity of exactly 0.7', async () => {
  expect(
    await describeScan(buildSets([...buildTags(7), '#a'], [...buildTags(7), '#b', '#c'])),
  ).toEqual(['similar s0 s1'])
})

test('lists no set without tags', async () => {
  expect(await describeScan(buildSets([], [], ['#a']))).toEqual([])
})

test('lists the most similar pair first', async () => {
  expect(await describeScan(buildSets(['#a'], ['#a', '#b'], ['#x'], ['#x']))).toEqual([
    'identical s2 s3',
    'subset s0 s1',
  ])
})

test.each([6, 20, 120])(
  'equals a pairwise scan for variations of %i tags',
  async vocabularySize => {
    const vocabulary = buildTags(vocabularySize)
    const tagLists = fc.oneof(
      fc.subarray(vocabulary),
      fc.subarray(vocabulary, { minLength: Math.floor(vocabularySize * 0.7) }),
    )
    await fc.assert(
      fc.asyncProperty(fc.array(tagLists, { maxLength: 12 }), async lists => {
        const sets = buildSets(...lists)
        expect((await describeScan(sets)).sort()).toEqual(describePairwiseScan(sets).sort())
      }),
      { seed: 1, numRuns: 200 },
    )
  },
)

test('reports progress that rises to 1', async () => {
  const values = []
  await findRedundantPairs(buildSets(...range(300).map(() => buildTags(50))), {
    onProgress: value => values.push(value),
  })
  expect(values).toEqual([...values.slice(0, -1).sort((first, second) => first - second), 1])
})

test('rejects when its signal aborts', async () => {
  const controller = new AbortController()
  controller.abort()
  await expect(
    findRedundantPairs(buildSets(['#a']), { signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' })
})
