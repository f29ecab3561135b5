import { AppText } from '@app/components/AppText'
import { CardList } from '@app/components/CardList'
import { EmptyState, NoMatches } from '@app/components/EmptyState'
import { FilterChip, FilterChipRow } from '@app/components/FilterChip'
import { ProgressCard } from '@app/components/ProgressCard'
import { SearchField } from '@app/components/SearchField'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useActionSheet } from '@app/hooks/useActionSheet'
import { useClock } from '@app/hooks/useClock'
import { useFocusedTask } from '@app/hooks/useFocusedTask'
import { OUTCOME_FIELDS } from '@app/lib/models'
import { listTagUsages, searchTagUsages, sortTagUsages, type TagOrder } from '@app/lib/tagHistory'
import { runTaskAsync } from '@app/lib/task'
import { formatCount } from '@app/lib/text'
import { selectPostsNewestFirst, selectSets } from '@app/modules/selectors'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { TagUsageRow } from './TagUsageRow'

const ORDER_LABELS: Record<TagOrder, string> = {
  postCount: 'Most posted',
  lastPosted: 'Last posted',
  name: 'A to Z',
  likes: 'Average likes',
  comments: 'Average comments',
  saves: 'Average saves',
  reach: 'Average reach',
}

/** Every tag of the posts and sets, searchable and sortable. */
export function TagUsagesView({ viewSwitch }: { viewSwitch: ReactElement }): ReactElement {
  const showActionSheet = useActionSheet()

  const { now, today } = useClock()

  const posts = useAppSelector(selectPostsNewestFirst)
  const sets = useAppSelector(selectSets)
  const { result: allUsages, progress } = useFocusedTask(
    useCallback(options => runTaskAsync(listTagUsages(posts, sets), options), [posts, sets]),
  )
  const [order, setOrder] = useState<TagOrder>('postCount')
  const [query, setQuery] = useState('')
  const sortedUsages = useMemo(
    () => sortTagUsages(allUsages ?? [], order, now),
    [allUsages, order, now],
  )
  const usages = useMemo(() => searchTagUsages(sortedUsages, query), [sortedUsages, query])
  const shownField = OUTCOME_FIELDS.find(field => field === order) ?? 'likes'

  const showOrders = (): void =>
    showActionSheet({
      title: 'Sort tags',
      options: (Object.keys(ORDER_LABELS) as TagOrder[]).map(option => ({
        label: ORDER_LABELS[option],
        isSelected: option === order,
        onPress: () => setOrder(option),
      })),
    })
  const renderEmptyState = (): ReactElement | undefined => {
    // A small history is counted before any progress is reported.
    if (!allUsages)
      return progress ? <ProgressCard label="Counting tags" progress={progress} /> : undefined
    if (query)
      return <NoMatches message="None of your tags has that in it." onReset={() => setQuery('')} />
    return (
      <EmptyState
        illustration="pound"
        title="No tags yet"
        message="The tags of your sets and posts appear here."
      />
    )
  }
  return (
    <CardList
      items={usages}
      getKey={({ tag }) => tag}
      renderRow={usage => (
        <TagUsageRow usage={usage} shownField={shownField} now={now} today={today} />
      )}
      header={
        <>
          {viewSwitch}
          <SearchField label="Search tags" value={query} onChange={setQuery} />
          <FilterChipRow>
            <FilterChip
              role="button"
              label={ORDER_LABELS[order]}
              aria-label={`Sort tags: ${ORDER_LABELS[order]}`}
              isSelected={false}
              onPress={showOrders}
            />
            <AppText variant="secondary">{allUsages && formatCount(usages.length, 'tag')}</AppText>
          </FilterChipRow>
        </>
      }
      emptyState={renderEmptyState()}
    />
  )
}
