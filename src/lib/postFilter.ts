import uniq from 'lodash/uniq'
import uniqBy from 'lodash/uniqBy'
import type { PostLog } from './models'
import { hasOutcomes } from './outcomes'
import { foldCase } from './text'

/** An undefined field matches every post. `setId` null matches the posts without a set. */
export type PostFilter = { setId?: string | null; platform?: string; withoutOutcomes?: boolean }

/** Returns the platform labels in first-seen order, without those that differ only in case. */
export function listPlatforms(posts: readonly PostLog[]): string[] {
  return uniqBy(uniq(posts.map(post => post.platform)).filter(Boolean), foldCase)
}

export function filterPosts(posts: readonly PostLog[], filter: PostFilter): PostLog[] {
  const { setId, platform, withoutOutcomes } = filter
  const platformLabels =
    platform === undefined
      ? undefined
      : uniq(posts.map(post => post.platform)).filter(
          label => foldCase(label) === foldCase(platform),
        )
  return posts.filter(
    post =>
      (setId === undefined || post.setId === setId) &&
      (!platformLabels || platformLabels.includes(post.platform)) &&
      !(withoutOutcomes && hasOutcomes(post)),
  )
}
