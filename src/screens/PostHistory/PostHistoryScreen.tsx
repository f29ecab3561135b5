import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import { IconButton } from '@app/components/IconButton'
import { TabScreen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SegmentedControl } from '@app/components/SegmentedControl'
import { useAppSelector } from '@app/hooks/storeHooks'
import type { HistoryView, TabProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { PostsView } from './PostsView'
import { SetSummariesView } from './SetSummariesView'
import { TagUsagesView } from './TagUsagesView'

const VIEW_LABELS: Record<HistoryView, string> = { posts: 'Posts', sets: 'By set', tags: 'By tag' }

/** The logged posts: as a list, summarized by set, or summarized by tag. */
export function PostHistoryScreen({ navigation, route }: TabProps<'History'>): ReactElement {
  const { view = 'posts', setId } = route.params ?? {}
  const hasPosts = useAppSelector(state => state.posts.length > 0)
  const hasSets = useAppSelector(state => state.sets.length > 0)
  const openLogPost = (): void => navigation.navigate('LogPost')
  const viewSwitch = (
    <SegmentedControl
      label="History view"
      options={VIEW_LABELS}
      value={view}
      onChange={nextView => navigation.setParams({ view: nextView })}
    />
  )

  const renderView = (): ReactElement => {
    // The tags of the sets can be renamed and removed before any post is logged.
    if (view === 'tags' && (hasPosts || hasSets)) return <TagUsagesView viewSwitch={viewSwitch} />
    if (hasPosts && view === 'sets')
      return (
        <SetSummariesView
          viewSwitch={viewSwitch}
          onShowPosts={id => navigation.setParams({ view: 'posts', setId: id })}
        />
      )
    if (hasPosts)
      return (
        <PostsView
          viewSwitch={viewSwitch}
          setId={setId}
          onSetChange={id => navigation.setParams({ setId: id })}
        />
      )
    return (
      <ScrollContent>
        {hasSets && viewSwitch}
        <EmptyState
          illustration="history"
          title="No posts logged."
          message="Log what you post, and Echo Cut will know which tags you just used."
        >
          <Button icon="plus" label="Log a post" onPress={openLogPost} />
        </EmptyState>
      </ScrollContent>
    )
  }
  return (
    <TabScreen
      title="History"
      startAction={
        <IconButton icon="plus" color="onHeader" label="New post" onPress={openLogPost} />
      }
    >
      {renderView()}
    </TabScreen>
  )
}
