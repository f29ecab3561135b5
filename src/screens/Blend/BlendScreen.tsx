import { AppText } from '@app/components/AppText'
import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { Card, CardGroup } from '@app/components/Card'
import { Notice } from '@app/components/Notice'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { MultiSetSelectorRow } from '@app/components/SetSelectorRow'
import { TagChips } from '@app/components/TagChips'
import { ToolIntro } from '@app/components/ToolIntro'
import { ICONS } from '@app/constants/icons'
import { MAX_BLEND_SET_COUNT, MAX_TAGS_PER_SET, MIN_BLEND_SET_COUNT } from '@app/constants/limits'
import { useAppStore } from '@app/hooks/storeHooks'
import { useSetActions } from '@app/hooks/useSetActions'
import { useSets } from '@app/hooks/useSets'
import { createUniqueName, getNameKeys } from '@app/lib/setNames'
import { blendSets } from '@app/lib/similarity'
import { formatCount } from '@app/lib/text'
import type { StackProps } from '@app/navigation/routes'
import sumBy from 'lodash/sumBy'
import { useMemo, type ReactElement } from 'react'

/** The union of several sets in selection order, to be saved as a new set. */
export function BlendScreen({ navigation, route }: StackProps<'Blend'>): ReactElement {
  const store = useAppStore()
  const { openNewSet } = useSetActions()
  const sets = useSets(route.params.setIds)
  const { droppedCount, ...blend } = useMemo(() => blendSets(sets), [sets])
  const repeatCount = sumBy(sets, set => set.tags.length) - blend.tags.length - droppedCount
  const hasEnoughSets = sets.length >= MIN_BLEND_SET_COUNT

  const openEditor = (): void => {
    const name = createUniqueName(
      sets.map(set => set.name).join(' + '),
      getNameKeys(store.getState().sets),
    )
    openNewSet({ name, ...blend })
  }
  return (
    <Screen title="Blend">
      <ScrollContent>
        <CardGroup>
          <MultiSetSelectorRow
            sets={sets}
            maxCount={MAX_BLEND_SET_COUNT}
            onSelect={setIds => navigation.setParams({ setIds })}
          />
        </CardGroup>
        {droppedCount > 0 && (
          <Notice
            tone="warning"
            message={`A set holds up to ${MAX_TAGS_PER_SET} tags, so the blend drops the last ${formatCount(droppedCount, 'tag')}.`}
          />
        )}
        {hasEnoughSets ? (
          <>
            <SectionHeader
              title="Blended tags"
              count={blend.tags.length}
              detail={`${formatCount(repeatCount, 'repeat')} removed`}
            />
            <Card>
              {blend.tags.length > 0 ? (
                <TagChips {...blend} />
              ) : (
                <AppText color="onSurfaceVariant">These sets have no tags.</AppText>
              )}
            </Card>
          </>
        ) : (
          <ToolIntro
            icon={ICONS.blend}
            title="Join sets"
            message={`Choose ${MIN_BLEND_SET_COUNT} to ${MAX_BLEND_SET_COUNT} sets. Their tags join in the order you tap them, without repeats.`}
            requiredSetCount={MIN_BLEND_SET_COUNT}
          />
        )}
      </ScrollContent>
      {hasEnoughSets && (
        <BottomBar>
          <Button label="Save as new set" onPress={openEditor} />
        </BottomBar>
      )}
    </Screen>
  )
}
