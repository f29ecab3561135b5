import type { Separator, SpelledTags, Spellings } from './models'

/** Pairs `tags` with their spellings. The first of `sources` that has a spelling supplies it. */
export function attachSpellings(
  tags: string[],
  sources: readonly Pick<SpelledTags, 'spellings'>[],
): SpelledTags {
  const spellings: Spellings = {}
  for (const tag of tags) {
    const spelling = sources.find(source => source.spellings?.[tag])?.spellings?.[tag]
    if (spelling && spelling !== tag) spellings[tag] = spelling
  }
  return Object.keys(spellings).length > 0 ? { tags, spellings } : { tags }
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
