import { useAppSelector } from '@app/hooks/storeHooks'
import { searchLibrary, type LibraryMatch } from '@app/lib/librarySearch'
import { abbreviateText, formatCount } from '@app/lib/text'
import { selectSortedSets } from '@app/modules/selectors'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { CardList } from './CardList'
import { EmptyState, NoMatches } from './EmptyState'
import { Icon } from './Icon'
import { SetNameRow } from './ListRow'

type Props = {
  query: string
  onClearQuery: () => void
  selectedSetIds: readonly (string | null | undefined)[]
  allowsSeveral: boolean
  /** Disables the sets that are not selected. */
  isFull?: boolean
  onPress: (setId: string) => void
  header?: ReactNode
  /** The action under "No sets yet". */
  emptyAction?: ReactNode
}

/** The library as a list of options, filtered by `query`. */
export function SetOptionList({
  query,
  onClearQuery,
  selectedSetIds,
  allowsSeveral,
  isFull,
  onPress,
  header,
  emptyAction,
}: Props): ReactElement {
  const sets = useAppSelector(selectSortedSets)
  const matches = useMemo(() => searchLibrary(sets, query), [sets, query])

  const renderRow = ({ set, matchingTag }: LibraryMatch): ReactElement => {
    const isSelected = selectedSetIds.includes(set.id)
    const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'
    const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank'
    return (
      <SetNameRow
        role={allowsSeveral ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={set.name}
        subtitle={[formatCount(set.tags.length, 'tag'), matchingTag && abbreviateText(matchingTag)]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <Icon
            name={allowsSeveral ? checkboxIcon : radioIcon}
            color={isSelected ? 'primary' : undefined}
          />
        }
        disabled={isFull && !isSelected}
        onPress={() => onPress(set.id)}
      />
    )
  }
  const emptyState =
    sets.length === 0 ? (
      <EmptyState
        illustration="pound"
        title="No sets yet"
        message="Sets that you create in the Library appear here."
      >
        {emptyAction}
      </EmptyState>
    ) : (
      <NoMatches message="No set has that in its name or tags." onReset={onClearQuery} />
    )
  return (
    <CardList
      items={matches}
      getKey={({ set }) => set.id}
      renderRow={renderRow}
      header={header}
      emptyState={emptyState}
      scrollResetKey={query}
    />
  )
}
