import { MAX_ALWAYS_KEEP_TAG_COUNT } from '@app/constants/limits'
import { addAlwaysKeepTag, removeAlwaysKeepTag } from '@app/modules/alwaysKeepSlice'
import { useAppDispatch, useAppStore } from './storeHooks'
import { useToast } from './useToast'

/** Returns a function that adds a tag to the always-keep tags, or removes it, and offers Undo. */
export function useAlwaysKeepToggle(): (tag: string) => void {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showToast = useToast()

  return tag => {
    const { alwaysKeepTags } = store.getState()
    if (alwaysKeepTags.includes(tag)) {
      dispatch(removeAlwaysKeepTag(tag))
      showToast(`Echo Cut can cut ${tag} again`, {
        label: 'Undo',
        onPress: () => dispatch(addAlwaysKeepTag(tag)),
      })
    } else if (alwaysKeepTags.length >= MAX_ALWAYS_KEEP_TAG_COUNT) {
      showToast(
        `You can always keep up to ${MAX_ALWAYS_KEEP_TAG_COUNT} tags. Remove one in Settings.`,
      )
    } else {
      dispatch(addAlwaysKeepTag(tag))
      showToast(`Echo Cut will always keep ${tag}`, {
        label: 'Undo',
        onPress: () => dispatch(removeAlwaysKeepTag(tag)),
      })
    }
  }
}
