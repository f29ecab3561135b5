import type { SpelledTags } from '@app/lib/models'
import { attachSpellings, joinTags, spellTag } from '@app/lib/spellings'
import { recordCopy } from './pendingCopySlice'
import type { AppThunk } from './rootReducer'

/** Writes the tags to the clipboard and records the copy. Resolves to false if the write fails. */
export function copyTags(source: SpelledTags, setId: string | null): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    const { separator, showCapitals } = getState().settings
    const tags = showCapitals
      ? source.tags.map(tag => spellTag(tag, source.spellings))
      : source.tags
    try {
      await device.writeClipboard(joinTags(tags, separator))
    } catch {
      return false
    }
    dispatch(
      recordCopy({
        ...attachSpellings(source.tags, [source]),
        setId: getState().sets.some(set => set.id === setId) ? setId : null,
        copiedAt: device.getCurrentTime().toISOString(),
      }),
    )
    device.playHaptic('success')
    return true
  }
}
