import catalog from '@app/assets/catalog.json'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import intersection from 'lodash/intersection'
import uniqBy from 'lodash/uniqBy'
import { searchCatalog } from '../catalog'
import { parseTags } from '../tagParser'

test('has at least 24 categories with distinct ids', () => {
  expect(uniqBy(catalog, 'id')).toHaveLength(catalog.length)
  expect(catalog.length).toBeGreaterThanOrEqual(24)
})

test('has at least 30 tags in each category', () => {
  expect(catalog.filter(category => category.tags.length < 30)).toEqual([])
})

test('has only normalized, unique tags in each category', () => {
  const tagLists = catalog.map(category => [...category.tags, ...category.cautionTags])
  expect(tagLists.map(tags => parseTags(tags.join(' ')).tags)).toEqual(tagLists)
})

test('offers no tag that any category cautions against', () => {
  expect(
    intersection(
      catalog.flatMap(category => category.tags),
      catalog.flatMap(category => category.cautionTags),
    ),
  ).toEqual([])
})

test('names an existing icon for each category', () => {
  expect(catalog.filter(category => !(category.icon in MaterialCommunityIcons.glyphMap))).toEqual(
    [],
  )
})

test('finds a tag typed as separate words', () => {
  expect(searchCatalog(catalog, 'Road Trip')).toMatchObject([{ id: 'travel', tags: ['#roadtrip'] }])
})

test('keeps a whole category whose name matches', () => {
  expect(searchCatalog(catalog, 'travel')[0]).toBe(catalog[0])
})
