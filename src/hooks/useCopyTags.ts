import type { SpelledTags } from '@app/lib/models'
import { attachSpellings } from '@app/lib/spellings'
import { formatCount } from '@app/lib/text'
import { copyTags } from '@app/modules/copyThunks'
import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useAppDispatch } from './storeHooks'
import { useActionSheet } from './useActionSheet'
import { useToast } from './useToast'

type CopyHandler = (source: SpelledTags, setId: string | null) => Promise<void>

const COPY_FAILURE_MESSAGE = 'Couldn’t copy; try again'

function formatCopyMessage({ tags }: SpelledTags): string {
  return `${formatCount(tags.length, 'tag')} copied`
}

/** Both handlers confirm a copy only after the clipboard write has succeeded. */
export function useCopyTags(): { copyWithToast: CopyHandler; copyWithLogOffer: CopyHandler } {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showToast = useToast()
  const showActionSheet = useActionSheet()

  return useMemo(
    () => ({
      async copyWithToast(source, setId) {
        const isCopied = await dispatch(copyTags(source, setId))
        showToast(isCopied ? formatCopyMessage(source) : COPY_FAILURE_MESSAGE)
      },
      async copyWithLogOffer(source, setId) {
        if (!(await dispatch(copyTags(source, setId)))) return showToast(COPY_FAILURE_MESSAGE)
        const draft = { ...attachSpellings(source.tags, [source]), setId }
        showActionSheet({
          icon: 'check',
          title: formatCopyMessage(source),
          message: 'Paste them into your post, then log it here.',
          buttons: [
            {
              label: 'Log this post now',
              onPress: () => navigation.navigate('LogPost', { draft, logsPendingCopy: true }),
            },
          ],
          cancelLabel: 'Later',
        })
      },
    }),
    [dispatch, navigation, showActionSheet, showToast],
  )
}
