import { useAppSelector } from '@app/hooks/storeHooks'
import { computeEchoCut, findSmallerWindow, type EchoCut } from '@app/lib/echoCut'
import { selectAlwaysKeepTags, selectEchoPosts } from '@app/modules/selectors'
import { useMemo, useState } from 'react'

export type EchoCutState = EchoCut & {
  /** The carried tags that are in `leftoverTags` because the user keeps them. */
  keptTags: ReadonlySet<string>
  smallerWindowSize: number | null
  /** Keeps or cuts carried tags for this post. Undefined returns them to their default. */
  overrideTags: (tags: readonly string[], isKept: boolean | undefined) => void
}

/** Echo Cut with the user's choices applied. They are kept by tag, and so survive a window change. */
export function useEchoCut(candidateTags: readonly string[], windowSize: number): EchoCutState {
  const posts = useAppSelector(selectEchoPosts)
  const alwaysKeepTags = useAppSelector(selectAlwaysKeepTags)
  const [overrides, setOverrides] = useState<Record<string, boolean | undefined>>({})
  const { carriedTags, windowPosts } = useMemo(
    () => computeEchoCut(candidateTags, posts, windowSize),
    [candidateTags, posts, windowSize],
  )

  const isKept = (tag: string): boolean => overrides[tag] ?? alwaysKeepTags.includes(tag)
  const keptTags = new Set(carriedTags.map(({ tag }) => tag).filter(isKept))
  const cutTags = carriedTags.filter(({ tag }) => !keptTags.has(tag))
  const isCut = new Set(cutTags.map(({ tag }) => tag))
  const leftoverTags = candidateTags.filter(tag => !isCut.has(tag))
  return {
    carriedTags: cutTags,
    leftoverTags,
    windowPosts,
    keptTags,
    smallerWindowSize:
      leftoverTags.length === 0 ? findSmallerWindow(candidateTags, posts, windowSize) : null,
    overrideTags: (tags, value) =>
      setOverrides(current => ({
        ...current,
        ...Object.fromEntries(tags.map(tag => [tag, value])),
      })),
  }
}
