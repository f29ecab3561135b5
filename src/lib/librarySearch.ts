import orderBy from 'lodash/orderBy'
import type { TagSet } from './models'
import { foldCase } from './text'

export type LibraryFilter = 'all' | 'pinned' | 'favorite'
export type LibraryMatch = { set: TagSet; matchingTag?: string }

// Sets are immutable, so the searchable text of each one is built once.
const searchTextCache = new WeakMap<TagSet, { name: string; tags: string }>()

function getSearchText(set: TagSet): { name: string; tags: string } {
  let searchText = searchTextCache.get(set)
  if (!searchText) {
    searchText = { name: foldCase(set.name), tags: set.tags.join('\n') }
    searchTextCache.set(set, searchText)
  }
  return searchText
}

/** Returns `query` in the form that is compared with folded names and normalized tags. */
export function normalizeQuery(query: string): string {
  return foldCase(query.trim()).replace(/＃/g, '#').replace(/\n/g, ' ')
}

/** Pinned sets first, then by last edit. */
export function sortLibrary(sets: readonly TagSet[]): TagSet[] {
  return orderBy(sets, ['pinned', 'updatedAt'], ['desc', 'desc'])
}

/** Keeps, in order, the sets that pass `filter` and have `query` in their name or in a tag. */
export function searchLibrary(
  sets: readonly TagSet[],
  query: string,
  filter: LibraryFilter = 'all',
): LibraryMatch[] {
  const filteredSets = filter === 'all' ? sets : sets.filter(set => set[filter])
  const searchTerm = normalizeQuery(query)
  if (searchTerm === '') return filteredSets.map(set => ({ set }))

  return filteredSets.flatMap(set => {
    const { name, tags } = getSearchText(set)
    const matchIndex = tags.indexOf(searchTerm)
    if (matchIndex === -1) return name.includes(searchTerm) ? { set } : []
    const [matchingTag] = tags.slice(tags.lastIndexOf('#', matchIndex)).split('\n', 1)
    return { set, matchingTag }
  })
}
