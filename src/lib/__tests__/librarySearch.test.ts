import { buildSet, getTimestamp } from '@test/builders'
import { searchLibrary, sortLibrary } from '../librarySearch'

const set = buildSet({ name: 'Café Trips', tags: ['#sea', '#slowtravel'] })

test('sorts pinned sets first, then by last edit', () => {
  const older = buildSet({ updatedAt: getTimestamp({ daysAgo: 2 }) })
  const newer = buildSet({ updatedAt: getTimestamp({ daysAgo: 1 }) })
  const pinned = buildSet({ updatedAt: getTimestamp({ daysAgo: 3 }), pinned: true })
  expect(sortLibrary([older, newer, pinned])).toEqual([pinned, newer, older])
})

test('matches part of a name in any case or normalization', () => {
  expect(searchLibrary([set], ' CAFE\u0301 t')).toEqual([{ set }])
})

test.each(['WTRA', '#slow', '＃slow'])('returns the tag that %s matches', query => {
  expect(searchLibrary([set], query)).toEqual([{ set, matchingTag: '#slowtravel' }])
})

test.each(['sea#slow', 'sea\n#slow', '.*'])('finds nothing for %j', query => {
  expect(searchLibrary([set], query)).toEqual([])
})
