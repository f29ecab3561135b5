import { normalizeQuery } from './librarySearch'
import type { CatalogCategory } from './models'
import { foldCase } from './text'

/** Keeps the whole category if its name matches `query`, else only its matching tags. */
export function searchCatalog<T extends CatalogCategory>(
  categories: readonly T[],
  query: string,
): T[] {
  const searchTerm = normalizeQuery(query)
  // Tags have no spaces, so "road trip" finds #roadtrip.
  const tagTerm = searchTerm.replace(/\s/g, '')
  const filterTags = (tags: string[]): string[] => tags.filter(tag => tag.includes(tagTerm))
  return categories
    .map(category =>
      foldCase(category.name).includes(searchTerm)
        ? category
        : {
            ...category,
            tags: filterTags(category.tags),
            cautionTags: filterTags(category.cautionTags),
          },
    )
    .filter(category => category.tags.length + category.cautionTags.length > 0)
}
