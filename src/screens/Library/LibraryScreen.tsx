import { CardList } from '@app/components/CardList'
import { NoMatches } from '@app/components/EmptyState'
import { FilterChip, FilterChipRow } from '@app/components/FilterChip'
import { IconButton } from '@app/components/IconButton'
import { TabScreen } from '@app/components/Screen'
import { SearchField } from '@app/components/SearchField'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useSetActions } from '@app/hooks/useSetActions'
import { searchLibrary, type LibraryFilter } from '@app/lib/librarySearch'
import { getLastUsedBySetId } from '@app/lib/usage'
import { selectPosts, selectSortedSets } from '@app/modules/selectors'
import { useMemo, useState, type ReactElement } from 'react'
import { EmptyLibrary } from './EmptyLibrary'
import { ExportReminderCard } from './ExportReminderCard'
import { LibraryRow } from './LibraryRow'
import { PendingCopyCard } from './PendingCopyCard'
import { TodayCard } from './TodayCard'

const FILTERS: { filter: LibraryFilter; label: string; emptyMessage?: string }[] = [
  { filter: 'all', label: 'All' },
  {
    filter: 'pinned',
    label: 'Pinned',
    emptyMessage: 'Pin a set from its menu to keep it at the top.',
  },
  {
    filter: 'favorite',
    label: 'Favorites',
    emptyMessage: 'Star a set from its menu to find it here.',
  },
]

/** The home tab: today's plan, then every set with search and filters. */
export function LibraryScreen(): ReactElement {
  const sets = useAppSelector(selectSortedSets)
  const posts = useAppSelector(selectPosts)
  const clock = useClock()
  const { openNewSet } = useSetActions()
  const [typedQuery, setTypedQuery] = useState('')
  const [filter, setFilter] = useState<LibraryFilter>('all')
  const query = typedQuery.trim()
  const matches = useMemo(() => searchLibrary(sets, query, filter), [sets, query, filter])
  const lastUsedBySetId = useMemo(() => getLastUsedBySetId(posts, clock.now), [posts, clock.now])

  const addButton = (
    <IconButton icon="plus" color="onHeader" label="New set" onPress={() => openNewSet()} />
  )
  const cards = (
    <>
      <PendingCopyCard clock={clock} />
      <TodayCard today={clock.today} />
      <ExportReminderCard now={clock.now} />
    </>
  )
  if (sets.length === 0) {
    return (
      <TabScreen startAction={addButton}>
        <EmptyLibrary>{cards}</EmptyLibrary>
      </TabScreen>
    )
  }

  const showAllSets = (): void => {
    setTypedQuery('')
    setFilter('all')
  }
  const filterMessage = FILTERS.find(option => option.filter === filter)?.emptyMessage
  const noMatchesMessage = (!query && filterMessage) || 'No set here has that in its name or tags.'
  return (
    <TabScreen
      startAction={addButton}
      searchField={
        <SearchField label="Search sets and tags" value={typedQuery} onChange={setTypedQuery} />
      }
    >
      <CardList
        items={matches}
        getKey={({ set }) => set.id}
        renderRow={match => (
          <LibraryRow
            {...match}
            lastUsedAt={lastUsedBySetId.get(match.set.id)}
            today={clock.today}
          />
        )}
        header={
          <>
            {!query && cards}
            <FilterChipRow>
              {FILTERS.map(option => (
                <FilterChip
                  key={option.filter}
                  role="radio"
                  label={option.label}
                  isSelected={option.filter === filter}
                  onPress={() => setFilter(option.filter)}
                />
              ))}
            </FilterChipRow>
          </>
        }
        emptyState={
          <NoMatches message={noMatchesMessage} actionLabel="Show all sets" onReset={showAllSets} />
        }
        scrollResetKey={query}
      />
    </TabScreen>
  )
}
