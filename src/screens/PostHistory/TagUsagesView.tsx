import { AppText } from '@app/components/AppText'
import { CardList } from '@app/components/CardList'
import { EmptyState, NoMatches } from '@app/components/EmptyState'
import { FilterChip, FilterChipRow } from '@app/components/FilterChip'
import { ListRow } from '@app/components/ListRow'
import { SearchField } from '@app/components/SearchField'
import { Column } from '@app/components/Stack'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useActionSheet } from '@app/hooks/useActionSheet'
import { useClock } from '@app/hooks/useClock'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { formatRelativeDate } from '@app/lib/dateFormat'
import { OUTCOME_FIELDS } from '@app/lib/models'
import { averageOutcome, formatAverage } from '@app/lib/outcomes'
import { findSpellings } from '@app/lib/spellings'
import { searchTagUsages, sortTagUsages, type TagOrder, type TagUsage } from '@app/lib/tagHistory'
import { formatCount } from '@app/lib/text'
import { getLastPostedAt } from '@app/lib/usage'
import { selectSets, selectTagUsages } from '@app/modules/selectors'
import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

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
  const navigation = useNavigation()
  const showActionSheet = useActionSheet()
  const spellTag = useTagSpeller()
  const { now, today } = useClock()
  const sets = useAppSelector(selectSets)
  const allUsages = useAppSelector(selectTagUsages)
  const [order, setOrder] = useState<TagOrder>('postCount')
  const [typedQuery, setTypedQuery] = useState('')
  const query = useDeferredValue(typedQuery)
  const sortedUsages = useMemo(() => sortTagUsages(allUsages, order, now), [allUsages, order, now])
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
  const renderRow = ({ tag, posts, setCount }: TagUsage): ReactElement => {
    const lastPostedAt = getLastPostedAt(posts, now)
    const average = averageOutcome(posts, shownField)
    const details = [
      posts.length > 0 ? formatCount(posts.length, 'post') : 'Never posted',
      lastPostedAt && `latest ${formatRelativeDate(lastPostedAt, today)}`,
      `in ${formatCount(setCount, 'set')}`,
    ]
    const label = spellTag(tag, findSpellings(tag, sets) ?? findSpellings(tag, posts))
    const spokenAverage =
      average.value !== null &&
      `average ${shownField} ${formatAverage(average)} over ${formatCount(average.postCount, 'post')}`
    const averageSummary = (
      <Column style={styles.average}>
        <AppText variant="label">{formatAverage(average)}</AppText>
        <AppText variant="caption">avg {shownField}</AppText>
        <AppText variant="caption">{formatCount(average.postCount, 'post')}</AppText>
      </Column>
    )
    return (
      <ListRow
        aria-label={[label, ...details, spokenAverage].filter(Boolean).join(', ')}
        title={label}
        titleVariant="label"
        titleColor="primary"
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={average.value === null ? undefined : averageSummary}
        onPress={() => navigation.navigate('TagDetail', { tag })}
      />
    )
  }
  return (
    <CardList
      items={usages}
      getKey={({ tag }) => tag}
      renderRow={renderRow}
      header={
        <>
          {viewSwitch}
          <SearchField label="Search tags" value={typedQuery} onChange={setTypedQuery} />
          <FilterChipRow>
            <FilterChip
              role="button"
              label={ORDER_LABELS[order]}
              aria-label={`Sort tags: ${ORDER_LABELS[order]}`}
              isSelected={false}
              onPress={showOrders}
            />
            <AppText variant="secondary">{formatCount(usages.length, 'tag')}</AppText>
          </FilterChipRow>
        </>
      }
      emptyState={
        query ? (
          <NoMatches
            message="None of your tags has that in it."
            onReset={() => setTypedQuery('')}
          />
        ) : (
          <EmptyState
            illustration="pound"
            title="No tags yet"
            message="The tags of your sets and posts appear here."
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ average: { alignItems: 'flex-end' } })
