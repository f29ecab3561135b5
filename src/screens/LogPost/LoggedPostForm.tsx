import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { FormScreen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useDevice } from '@app/hooks/useDevice'
import { useFormExit } from '@app/hooks/useFormExit'
import { useToast } from '@app/hooks/useToast'
import type { PostLog } from '@app/lib/models'
import { findNextPostWithoutOutcomes } from '@app/lib/outcomes'
import type { PostContent } from '@app/lib/postForm'
import { attachSpellings } from '@app/lib/spellings'
import { deletePost, editPost, restorePost } from '@app/modules/postThunks'
import { selectPostsNewestFirst } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { LoggedPostActions } from './LoggedPostActions'
import { OutcomeCard } from './OutcomeCard'
import { PostContentCard } from './PostContentCard'
import { PostContextCard } from './PostContextCard'
import { usePostForm } from './usePostForm'

type Props = { post: PostLog; navigation: StackProps<'LogPost'>['navigation'] }

export function LoggedPostForm({ post, navigation }: Props): ReactElement {
  const dispatch = useAppDispatch()
  const device = useDevice()
  const showToast = useToast()
  const { copyWithToast } = useCopyTags()
  const nextPostId = useAppSelector(
    state => findNextPostWithoutOutcomes(selectPostsNewestFirst(state), post.id)?.id,
  )
  const { form, changeSet, createSubmitHandler } = usePostForm(post)
  const exitForm = useFormExit(form.formState.isDirty)

  const createSaveHandler = (navigateAway: (content: PostContent) => void): (() => void) =>
    createSubmitHandler(content =>
      exitForm(() => {
        dispatch(editPost(post.id, content))
        device.playHaptic('success')
        navigateAway(content)
      }),
    )
  const openCopyForAnotherPlatform = (content: PostContent): void => {
    const { setId, postedAt, captionLength } = content
    navigation.replace('LogPost', {
      draft: { setId, postedAt, captionLength, ...attachSpellings(content.tags, [content]) },
    })
  }
  const deleteWithUndo = (): void => {
    navigation.goBack()
    const deletedPost = dispatch(deletePost(post.id))
    if (deletedPost)
      showToast('Post deleted', {
        label: 'Undo',
        onPress: () => dispatch(restorePost(deletedPost)),
      })
  }
  return (
    <FormScreen title="Edit post" onSave={createSaveHandler(() => navigation.goBack())}>
      <ScrollContent>
        <PostContextCard control={form.control} onSetChange={changeSet} />
        <OutcomeCard form={form} />
        <PostContentCard form={form} />
        <LoggedPostActions
          hasTags={post.tags.length > 0}
          onCopy={createSubmitHandler(content => void copyWithToast(content, content.setId))}
          onLogAgain={createSaveHandler(openCopyForAnotherPlatform)}
          onDelete={() => exitForm(deleteWithUndo)}
        />
      </ScrollContent>
      {nextPostId && (
        <BottomBar>
          <Button
            icon="arrow-right"
            label="Save and next"
            onPress={createSaveHandler(() => navigation.replace('LogPost', { postId: nextPostId }))}
          />
        </BottomBar>
      )}
    </FormScreen>
  )
}
