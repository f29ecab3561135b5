import isEmpty from 'lodash/isEmpty'
import type { Separator, SpelledTags, Spellings } from './models'

/** Pairs `tags` with their spellings. The first of `sources` that has a spelling supplies it. */
export function attachSpellings(
  tags: string[],
  sources: readonly Pick<SpelledTags, 'spellings'>[],
): SpelledTags {
  const knownSpellings: Spellings = Object.assign(
    {},
    ...sources.map(source => source.spellings).reverse(),
  )
  if (isEmpty(knownSpellings)) return { tags }
  const spelledTags = tags.filter(tag => spellTag(tag, knownSpellings) !== tag)
  if (spelledTags.length === 0) return { tags }
  return {
    tags,
    spellings: Object.fromEntries(spelledTags.map(tag => [tag, spellTag(tag, knownSpellings)])),
  }
}

/** Returns `record` with the tags and spellings of `replacement`. */
export function replaceTags<T extends SpelledTags>(record: T, replacement: SpelledTags): T {
  const result = { ...record }
  delete result.spellings
  return { ...result, ...attachSpellings(replacement.tags, [replacement]) }
}

export function spellTag(tag: string, spellings?: Spellings): string {
  return spellings?.[tag] ?? tag
}

export function joinTags(tags: readonly string[], separator: Separator): string {
  return tags.join(separator === 'newline' ? '\n' : ' ')
}

/** Returns the spellings of the first of `records` that has capitals for `tag`. */
export function findSpellings(tag: string, records: readonly SpelledTags[]): Spellings | undefined {
  return records.find(record => record.spellings?.[tag])?.spellings
}
