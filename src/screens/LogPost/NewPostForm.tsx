import { FormScreen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { POST_LIMIT_MESSAGE } from '@app/constants/messages'
import { useAppDispatch } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useFormExit } from '@app/hooks/useFormExit'
import { useToast } from '@app/hooks/useToast'
import type { PostContent } from '@app/lib/postForm'
import { logPost } from '@app/modules/postThunks'
import type { StackProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { OutcomeCard } from './OutcomeCard'
import { PostContentCard } from './PostContentCard'
import { PostContextCard } from './PostContextCard'
import { usePostForm } from './usePostForm'

export function NewPostForm({ navigation, route }: StackProps<'LogPost'>): ReactElement {
  const { draft = {}, logsPendingCopy } = route.params ?? {}
  const dispatch = useAppDispatch()
  const device = useDevice()
  const showToast = useToast()
  const { form, changeSet, createSubmitHandler } = usePostForm(draft)
  const exitForm = useFormExit(form.formState.isDirty)

  const savePost = (content: PostContent): boolean => {
    const isLogged = dispatch(logPost(content, { logsPendingCopy }))
    showToast(isLogged ? 'Post logged' : POST_LIMIT_MESSAGE)
    if (!isLogged) return false
    device.playHaptic('success')
    // The copy is finished: Echo Cut would now show every one of its tags as carried.
    if (logsPendingCopy) navigation.popToTop()
    else navigation.goBack()
    return true
  }
  return (
    <FormScreen
      title="Log post"
      onSave={createSubmitHandler(content => exitForm(() => savePost(content)))}
    >
      <ScrollContent>
        <PostContextCard control={form.control} onSetChange={changeSet} />
        <PostContentCard form={form} />
        <OutcomeCard form={form} />
      </ScrollContent>
    </FormScreen>
  )
}
