import type { PostLog } from './models'

/** Sorts by `postedAt`. `posts` is in logging order; on a tie, the later element is newer. */
export function sortNewestFirst<T extends Pick<PostLog, 'postedAt'>>(posts: readonly T[]): T[] {
  return posts
    .map((post, index) => ({ post, index, time: Date.parse(post.postedAt) }))
    .sort((first, second) => second.time - first.time || second.index - first.index)
    .map(({ post }) => post)
}
