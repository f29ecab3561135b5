import { useAppStore } from '@app/hooks/storeHooks'
import type { StackProps } from '@app/navigation/routes'
import { useMemo, type ReactElement } from 'react'
import { LoggedPostForm } from './LoggedPostForm'
import { NewPostForm } from './NewPostForm'

/** Logs a new post, or edits every field of a logged one. */
export function LogPostScreen({ navigation, route }: StackProps<'LogPost'>): ReactElement {
  const store = useAppStore()
  const postId = route.params?.postId
  // Read once, so that the form stays in view while the screen closes after a delete.
  const post = useMemo(
    () => store.getState().posts.find(({ id }) => id === postId),
    [store, postId],
  )
  return post ? (
    <LoggedPostForm key={post.id} post={post} navigation={navigation} />
  ) : (
    <NewPostForm navigation={navigation} route={route} />
  )
}
