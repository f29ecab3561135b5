import { OUTCOME_FIELDS, type OutcomeField, type PostLog } from './models'
import { formatNumber } from './text'

/** `value` is null if no post has the outcome. `postCount` is the number of posts that have it. */
export type OutcomeAverage = { value: number | null; postCount: number }

export const OUTCOME_LABELS: Record<OutcomeField, string> = {
  likes: 'Likes',
  comments: 'Comments',
  saves: 'Saves',
  reach: 'Reach',
}

export function hasOutcomes(post: PostLog): boolean {
  return OUTCOME_FIELDS.some(field => post[field] !== null)
}

export function averageOutcome(posts: readonly PostLog[], field: OutcomeField): OutcomeAverage {
  let sum = 0
  let postCount = 0
  for (const post of posts) {
    const value = post[field]
    if (value === null) continue
    sum += value
    postCount++
  }
  return { value: postCount > 0 ? sum / postCount : null, postCount }
}

/** Keeps one decimal below 100. */
export function formatAverage({ value }: OutcomeAverage): string {
  if (value === null) return '—'
  return formatNumber(value < 100 ? value : Math.round(value))
}

/** Returns the next older post without outcomes or, after the oldest, the newest such post. */
export function findNextPostWithoutOutcomes(
  postsNewestFirst: readonly PostLog[],
  postId: string,
): PostLog | undefined {
  const postIndex = postsNewestFirst.findIndex(post => post.id === postId)
  return (
    postsNewestFirst.find((post, index) => index > postIndex && !hasOutcomes(post)) ??
    postsNewestFirst.find((post, index) => index < postIndex && !hasOutcomes(post))
  )
}
