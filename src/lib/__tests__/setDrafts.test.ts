import { buildSet, buildTags } from '@test/builders'
import { createSetDrafts } from '../setDrafts'

const buildDocumentSet = overrides => ({
  name: 'Birds',
  tags: ['#wren'],
  notes: '',
  invalidTokens: [],
  ...overrides,
})

test('numbers a name that the document repeats', () => {
  expect(createSetDrafts([buildDocumentSet(), buildDocumentSet()], [])[1]).toMatchObject({
    name: 'Birds 2',
    nameNotice: 'The name “Birds” is taken',
  })
})

test('skips a set that the library already has', () => {
  expect(
    createSetDrafts([buildDocumentSet()], [buildSet({ name: 'birds', tags: ['#wren'] })]),
  ).toMatchObject([{ isIncluded: false, notices: ['Already in your library'] }])
})

test('splits a set of more than 200 tags without losing any', () => {
  const drafts = createSetDrafts([buildDocumentSet({ tags: buildTags(201) })], [])
  expect(drafts.map(({ name, tags }) => [name, tags.length])).toEqual([
    ['Birds', 200],
    ['Birds part 2', 1],
  ])
})

test('says that it shortened a long name', () => {
  expect(createSetDrafts([buildDocumentSet({ name: 'a'.repeat(61) })], [])).toMatchObject([
    { name: 'a'.repeat(60), nameNotice: 'Name shortened to 60 characters' },
  ])
})
