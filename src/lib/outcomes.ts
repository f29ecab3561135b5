import { OUTCOME_FIELDS, type OutcomeField, type PostLog } from './models'

/** `value` is null if no post has the outcome. `postCount` is the number of posts that have it. */
export type OutcomeAverage = { value: number | null; postCount: number }
export type OutcomeAverages = Record<OutcomeField, OutcomeAverage>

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

export function averageOutcomes(posts: readonly PostLog[]): OutcomeAverages {
  return {
    likes: averageOutcome(posts, 'likes'),
    comments: averageOutcome(posts, 'comments'),
    saves: averageOutcome(posts, 'saves'),
    reach: averageOutcome(posts, 'reach'),
  }
}
