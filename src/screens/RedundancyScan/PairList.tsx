import { VirtualList } from '@app/components/CardList'
import { NoMatches } from '@app/components/EmptyState'
import { SearchField } from '@app/components/SearchField'
import { SectionHeader } from '@app/components/SectionHeader'
import { useAppSelector } from '@app/hooks/storeHooks'
import { normalizeQuery } from '@app/lib/librarySearch'
import type { TagSet } from '@app/lib/models'
import type { RedundantPair } from '@app/lib/redundancy'
import { foldCase, formatCount } from '@app/lib/text'
import { selectSets } from '@app/modules/selectors'
import { useMemo, useState, type ReactElement } from 'react'
import { PairCard } from './PairCard'

/** The list lays out every item that it is given, and a scan can find 499,500 pairs. */
const PAGE_SIZE = 100
const MIN_SEARCHABLE_PAIR_COUNT = 6

/** Returns the first `maxCount` pairs in which the name of a set contains `query`. */
function findPairs(
  pairs: readonly RedundantPair[],
  sets: readonly TagSet[],
  query: string,
  maxCount: number,
): RedundantPair[] {
  const searchTerm = normalizeQuery(query)
  const setIds = new Set(
    sets.filter(set => foldCase(set.name).includes(searchTerm)).map(set => set.id),
  )
  const matches: RedundantPair[] = []
  for (const pair of pairs) {
    if (setIds.size === 0 || matches.length === maxCount) break
    if (setIds.has(pair.firstSetId) || setIds.has(pair.secondSetId)) matches.push(pair)
  }
  return matches
}

export function PairList({ pairs }: { pairs: RedundantPair[] }): ReactElement {
  const sets = useAppSelector(selectSets)
  const [query, setQuery] = useState('')
  const [shownCount, setShownCount] = useState(PAGE_SIZE)
  const shownPairs = useMemo(
    () => findPairs(pairs, sets, query, shownCount),
    [pairs, sets, query, shownCount],
  )
  return (
    <VirtualList
      items={shownPairs}
      getKey={pair => `${pair.firstSetId} ${pair.secondSetId}`}
      renderRow={pair => <PairCard pair={pair} />}
      header={
        <>
          {pairs.length >= MIN_SEARCHABLE_PAIR_COUNT && (
            <SearchField label="Find a set in the results" value={query} onChange={setQuery} />
          )}
          <SectionHeader
            title={formatCount(pairs.length, 'pair')}
            detail={`in ${formatCount(sets.length, 'set')}`}
          />
        </>
      }
      emptyState={
        <NoMatches message="No pair has a set with that name." onReset={() => setQuery('')} />
      }
      onEndReached={() => setShownCount(shownPairs.length + PAGE_SIZE)}
    />
  )
}
