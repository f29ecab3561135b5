import type { TagSet } from '@app/lib/models'
import { selectSet } from '@app/modules/selectors'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from './storeHooks'

export function useSet(setId?: string | null): TagSet | undefined {
  return useAppSelector(state => selectSet(state, setId))
}

/** Returns the existing sets of `setIds`, in that order. */
export function useSets(setIds: readonly string[]): TagSet[] {
  return useAppSelector(
    state => setIds.flatMap(setId => selectSet(state, setId) ?? []),
    shallowEqual,
  )
}
