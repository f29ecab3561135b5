import { MILLISECONDS_PER_DAY } from '@app/lib/calendar'
import type { PostLog, TagSet } from '@app/lib/models'
import { attachSpellings } from '@app/lib/spellings'
import { parseTags } from '@app/lib/tagParser'

export function subtractDays(now: Date, dayCount: number): string {
  return new Date(now.getTime() - dayCount * MILLISECONDS_PER_DAY).toISOString()
}

export function createSet(
  id: string,
  name: string,
  updatedAt: string,
  fields: Partial<TagSet>,
): TagSet {
  return {
    id,
    name,
    tags: [],
    notes: '',
    pinned: false,
    favorite: false,
    createdAt: updatedAt,
    updatedAt,
    ...fields,
  }
}

export function createPost(id: string, postedAt: string, fields: Partial<PostLog>): PostLog {
  const numbers = { captionLength: null, likes: null, comments: null, saves: null, reach: null }
  return {
    id,
    postedAt,
    setId: null,
    tags: [],
    platform: '',
    ...numbers,
    note: '',
    updatedAt: postedAt,
    ...fields,
  }
}

export function readTags(text: string): Pick<TagSet, 'tags' | 'spellings'> {
  const parsed = parseTags(text)
  return attachSpellings(parsed.tags, [parsed])
}
