import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { VirtualList } from '@app/components/CardList'
import { Screen } from '@app/components/Screen'
import { SetSelectorRow } from '@app/components/SetSelectorRow'
import { ToolIntro } from '@app/components/ToolIntro'
import { ICONS } from '@app/constants/icons'
import { useSet } from '@app/hooks/useSets'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { compareTags } from '@app/lib/similarity'
import type { StackProps } from '@app/navigation/routes'
import zip from 'lodash/zip'
import type { ReactElement } from 'react'
import { ColumnRow } from './ColumnRow'
import { OverlapCard } from './OverlapCard'

/** Two sets in three columns: only in A, shared and only in B. */
export function CompareScreen({ navigation, route }: StackProps<'Compare'>): ReactElement {
  const setA = useSet(route.params.firstSetId)
  const setB = useSet(route.params.secondSetId)
  const spellTag = useTagSpeller()
  const comparison = setA && setB && compareTags(setA.tags, setB.tags)
  const spellings = { ...setB?.spellings, ...setA?.spellings }
  const columns = comparison ? [comparison.onlyInA, comparison.shared, comparison.onlyInB] : []
  // The first element of each column is its count, which makes the first row the header.
  const rows = zip(
    ...columns.map(tags => [String(tags.length), ...tags.map(tag => spellTag(tag, spellings))]),
  )

  return (
    <Screen title="Compare">
      <VirtualList
        items={rows}
        getKey={cells => cells.join()}
        renderRow={(cells, index) => (
          <ColumnRow cells={cells} isHeader={index === 0} isLast={index === rows.length - 1} />
        )}
        header={
          <>
            <CardGroup>
              <SetSelectorRow
                letter="A"
                set={setA}
                onSelect={firstSetId => navigation.setParams({ firstSetId })}
              />
              <SetSelectorRow
                letter="B"
                set={setB}
                onSelect={secondSetId => navigation.setParams({ secondSetId })}
              />
            </CardGroup>
            {comparison && <OverlapCard comparison={comparison} />}
          </>
        }
        emptyState={
          <ToolIntro
            icon={ICONS.compare}
            title="Side by side"
            message="Choose two sets to see the tags they share and the tags they don’t."
            requiredSetCount={2}
          />
        }
      />
      {setA && setB && setA !== setB && (
        <BottomBar>
          <Button
            mode="tonal"
            icon={ICONS.blend}
            label="Blend these two"
            onPress={() => navigation.navigate('Blend', { setIds: [setA.id, setB.id] })}
          />
        </BottomBar>
      )}
    </Screen>
  )
}
