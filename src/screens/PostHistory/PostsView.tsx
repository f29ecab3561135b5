import { AppText } from '@app/components/AppText'
import { CardSegment } from '@app/components/Card'
import { VirtualList } from '@app/components/CardList'
import { NoMatches } from '@app/components/EmptyState'
import { PostRow } from '@app/components/PostRow'
import { NO_SET_LABEL } from '@app/constants/messages'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { getLocalDate } from '@app/lib/calendar'
import { formatDayHeading, formatTime } from '@app/lib/dateFormat'
import type { PostLog } from '@app/lib/models'
import { filterPosts, type PostFilter } from '@app/lib/postFilter'
import { selectPostsNewestFirst, selectSetsById } from '@app/modules/selectors'
import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PostFilterChips } from './PostFilterChips'

type Props = {
  viewSwitch: ReactElement
  setId: PostFilter['setId']
  onSetChange: (setId: PostFilter['setId']) => void
}

export function PostsView({ viewSwitch, setId: requestedSetId, onSetChange }: Props): ReactElement {
  const { now, today, uses24HourClock } = useClock()
  const allPosts = useAppSelector(selectPostsNewestFirst)
  const setsById = useAppSelector(selectSetsById)
  const [otherFilters, setOtherFilters] = useState<Omit<PostFilter, 'setId'>>({})
  // The set of the filter may have been deleted since.
  const setId = requestedSetId && !setsById.has(requestedSetId) ? undefined : requestedSetId
  const posts = useMemo(
    () => filterPosts(allPosts, { ...otherFilters, setId }),
    [allPosts, otherFilters, setId],
  )

  const changeFilter = ({ setId: nextSetId, ...nextFilters }: PostFilter): void => {
    onSetChange(nextSetId)
    setOtherFilters(nextFilters)
  }
  // Days are found from a row's neighbors, so that only the visible posts are converted to dates.
  const isOnDate = (post: PostLog | undefined, date: string): boolean =>
    post !== undefined && getLocalDate(post.postedAt) === date
  const renderRow = (post: PostLog, index: number): ReactElement => {
    const date = getLocalDate(post.postedAt)
    const isFirstOfDay = !isOnDate(posts[index - 1], date)
    const set = post.setId ? setsById.get(post.setId) : undefined
    return (
      <>
        {isFirstOfDay && (
          <AppText
            variant="overline"
            role="heading"
            style={[styles.day, index > 0 && styles.laterDay]}
          >
            {formatDayHeading(date, today)}
          </AppText>
        )}
        <CardSegment isFirst={isFirstOfDay} isLast={!isOnDate(posts[index + 1], date)}>
          <PostRow
            post={post}
            title={set?.name ?? NO_SET_LABEL}
            titleVariant="title"
            titleColor={set ? 'primary' : 'onSurfaceVariant'}
            time={formatTime(post.postedAt, uses24HourClock)}
            isFuture={post.postedAt > now}
          />
        </CardSegment>
      </>
    )
  }
  return (
    <VirtualList
      items={posts}
      getKey={post => post.id}
      renderRow={renderRow}
      header={
        <>
          {viewSwitch}
          <PostFilterChips filter={{ ...otherFilters, setId }} onChange={changeFilter} />
        </>
      }
      emptyState={
        <NoMatches
          message="No post fits these filters."
          actionLabel="Clear filters"
          onReset={() => changeFilter({})}
        />
      }
      scrollResetKey={String(setId)}
    />
  )
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 4, paddingTop: 2, paddingBottom: 8 },
  laterDay: { paddingTop: 16 },
})
