import { MAX_ECHO_WINDOW } from '@app/constants/limits'
import { sortLibrary } from '@app/lib/librarySearch'
import type { PlanEntry, PostLog, Settings, TagSet } from '@app/lib/models'
import { listPlatforms } from '@app/lib/postFilter'
import { sortNewestFirst } from '@app/lib/postOrder'
import { listSetUsages } from '@app/lib/usage'
import { createSelector } from '@reduxjs/toolkit'
import type { RootState } from './rootReducer'

export const selectSets = (state: RootState): TagSet[] => state.sets
export const selectPosts = (state: RootState): PostLog[] => state.posts
const selectPlan = (state: RootState): PlanEntry[] => state.plan
export const selectSettings = (state: RootState): Settings => state.settings
export const selectAlwaysKeepTags = (state: RootState): string[] => state.alwaysKeepTags

export const selectSetsById = createSelector(
  [selectSets],
  sets => new Map(sets.map(set => [set.id, set])),
)

export const selectSet = (state: RootState, setId?: string | null): TagSet | undefined =>
  setId ? selectSetsById(state).get(setId) : undefined

export const selectSortedSets = createSelector([selectSets], sortLibrary)

export const selectPostsNewestFirst = createSelector([selectPosts], posts => sortNewestFirst(posts))

/** The posts that the largest Echo Cut window can hold, oldest first. */
export const selectEchoPosts = createSelector([selectPostsNewestFirst], posts =>
  posts.slice(0, MAX_ECHO_WINDOW).reverse(),
)

export const selectPlatforms = createSelector([selectPostsNewestFirst], listPlatforms)

export const selectPlanByDate = createSelector(
  [selectPlan],
  plan => new Map(plan.map(entry => [entry.date, entry])),
)

/** Each set that has posts, the most used first. Its `posts` are newest first. */
export const selectSetUsages = createSelector([selectSets, selectPostsNewestFirst], listSetUsages)
