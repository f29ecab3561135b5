import { useAppDispatch } from '@app/hooks/storeHooks'
import { useActionSheet } from '@app/hooks/useActionSheet'
import { useToast } from '@app/hooks/useToast'
import { spellTag } from '@app/lib/spellings'
import { parseTags } from '@app/lib/tagParser'
import { abbreviateText, formatCount } from '@app/lib/text'
import { replaceTag } from '@app/modules/setThunks'
import { useNavigation } from '@react-navigation/native'

type TagReplacement = { confirmRename: (text: string) => void; confirmRemoval: () => void }

/** Renames or removes `tag` in its `setCount` sets after a confirmation, then leaves the screen. */
export function useTagReplacement(tag: string, setCount: number): TagReplacement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showToast = useToast()
  const showActionSheet = useActionSheet()
  const shortTag = abbreviateText(tag)
  const sets = formatCount(setCount, 'set')

  const applyReplacement = (
    replacement: Parameters<typeof replaceTag>[1],
    message: string,
  ): void => {
    navigation.goBack()
    dispatch(replaceTag(tag, replacement))
    showToast(message)
  }
  return {
    confirmRename(text) {
      const {
        tags: [newTag = tag],
        spellings,
      } = parseTags(text)
      const spelling = spellTag(newTag, spellings)
      showActionSheet({
        title: `Rename ${shortTag} to ${abbreviateText(spelling)}?`,
        message: `This changes ${sets}. Logged posts stay as they are.`,
        buttons: [
          {
            label: `Rename in ${sets}`,
            onPress: () => applyReplacement({ tag: newTag, spelling }, `Renamed in ${sets}`),
          },
        ],
      })
    },
    confirmRemoval: () =>
      showActionSheet({
        title: `Remove ${shortTag}?`,
        message: `This changes ${sets}. Logged posts stay as they are.`,
        buttons: [
          {
            label: `Remove from ${sets}`,
            isDestructive: true,
            onPress: () => applyReplacement(null, `Removed from ${sets}`),
          },
        ],
      }),
  }
}
