import { MAX_SET_COUNT } from '@app/constants/limits'
import { SET_LIMIT_MESSAGE } from '@app/constants/messages'
import type { SpelledTags, TagSet } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import type { RootState } from '@app/modules/rootReducer'
import { duplicateSet } from '@app/modules/setThunks'
import { toggleSetFlag } from '@app/modules/setsSlice'
import { deleteSet } from '@app/modules/sharedActions'
import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useAppDispatch, useAppStore } from './storeHooks'
import { useActionSheet } from './useActionSheet'
import { useToast } from './useToast'

export type SetActions = {
  openNewSet: (draft?: SpelledTags & { name: string }) => void
  toggleFlag: (set: TagSet, flag: 'pinned' | 'favorite') => void
  duplicate: (set: TagSet) => void
  confirmDelete: (set: TagSet, onDeleted?: () => void) => void
}

function describeDeletion({ posts, plan }: RootState, setId: string): string {
  const postCount = posts.filter(post => post.setId === setId).length
  const dayCount = plan.filter(entry => entry.setIds.includes(setId)).length
  if (postCount + dayCount === 0) return 'No posts or planned days use it. This can’t be undone.'
  const usage = `${formatCount(postCount, 'post')} and ${formatCount(dayCount, 'planned day')}`
  return `It will be taken off ${usage}. Posts keep their tags. This can’t be undone.`
}

/** The result does not depend on the state, so a memoized row can receive it. */
export function useSetActions(): SetActions {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showToast = useToast()
  const showActionSheet = useActionSheet()

  return useMemo(
    () => ({
      openNewSet(draft) {
        if (store.getState().sets.length >= MAX_SET_COUNT) showToast(SET_LIMIT_MESSAGE)
        else navigation.navigate('SetEditor', { draft })
      },
      toggleFlag: (set, flag) => dispatch(toggleSetFlag({ setId: set.id, flag })),
      duplicate(set) {
        const copy = dispatch(duplicateSet(set))
        if (!copy) return showToast(SET_LIMIT_MESSAGE)
        const onPress = (): void => navigation.navigate('SetDetail', { setId: copy.id })
        showToast(`Created “${copy.name}”`, { label: 'Open', onPress })
      },
      confirmDelete(set, onDeleted) {
        const onPress = (): void => {
          onDeleted?.()
          dispatch(deleteSet(set.id))
          showToast(`Deleted “${set.name}”`)
        }
        showActionSheet({
          title: `Delete “${set.name}”?`,
          message: describeDeletion(store.getState(), set.id),
          buttons: [{ label: 'Delete set', isDestructive: true, onPress }],
        })
      },
    }),
    [dispatch, navigation, showActionSheet, showToast, store],
  )
}
