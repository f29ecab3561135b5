import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { ListRow } from '@app/components/ListRow'
import { Screen } from '@app/components/Screen'
import { SectionHeader } from '@app/components/SectionHeader'
import { MultiSetSelectorRow } from '@app/components/SetSelectorRow'
import { StepperRow } from '@app/components/StepperRow'
import { TagChipButton } from '@app/components/TagChip'
import { ToolIntro } from '@app/components/ToolIntro'
import { ICONS } from '@app/constants/icons'
import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import { useAppDispatch, useAppSelector, useAppStore } from '@app/hooks/storeHooks'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useSets } from '@app/hooks/useSets'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { useToast } from '@app/hooks/useToast'
import { pickTags } from '@app/lib/quickPick'
import { uniteTags } from '@app/lib/similarity'
import { formatCount } from '@app/lib/text'
import { selectAlwaysKeepTags, selectPostsNewestFirst } from '@app/modules/selectors'
import { updateSettings } from '@app/modules/settingsSlice'
import type { StackProps } from '@app/navigation/routes'
import intersection from 'lodash/intersection'
import xor from 'lodash/xor'
import { useMemo, useState, type ReactElement } from 'react'
import { ChipList } from './ChipList'

/** Picks a few tags from one or more sets for a single post, without saving a set. */
export function QuickPickScreen({ navigation, route }: StackProps<'QuickPick'>): ReactElement {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showToast = useToast()
  const spellTag = useTagSpeller()
  const { copyWithLogOffer } = useCopyTags()
  const pickCount = useAppSelector(state => state.settings.quickPickCount)
  const alwaysKeepTags = useAppSelector(selectAlwaysKeepTags)
  const sets = useSets(route.params.setIds)
  const { tags, spellings } = useMemo(() => uniteTags(sets), [sets])
  const [tappedTags, setTappedTags] = useState<string[]>([])
  const pickedTags = intersection(tappedTags, tags)

  const toggleTag = (tag: string): void => {
    const nextTags = xor(pickedTags, [tag])
    if (nextTags.length > MAX_TAGS_PER_SET)
      showToast(`A post can have up to ${MAX_TAGS_PER_SET} tags.`)
    else setTappedTags(nextTags)
  }
  const pickAutomatically = (): void =>
    setTappedTags(
      pickTags(tags, pickCount, alwaysKeepTags, selectPostsNewestFirst(store.getState())),
    )
  // A post is a use of one set, so a pick from several sets is logged without one.
  const setId = sets.length === 1 ? (sets[0]?.id ?? null) : null

  const renderChip = (tag: string): ReactElement => {
    const isPicked = pickedTags.includes(tag)
    const uncheckedIcon = alwaysKeepTags.includes(tag) ? ICONS.alwaysKeep : 'plus'
    return (
      <TagChipButton
        key={tag}
        role="checkbox"
        aria-checked={isPicked}
        label={spellTag(tag, spellings)}
        tone={isPicked ? 'filled' : 'outlined'}
        icon={isPicked ? 'check' : uncheckedIcon}
        onPress={() => toggleTag(tag)}
      />
    )
  }
  const header = (
    <>
      <CardGroup>
        <MultiSetSelectorRow sets={sets} onSelect={setIds => navigation.setParams({ setIds })} />
        {sets.length > 0 && (
          <StepperRow
            name="number of tags"
            value={pickCount}
            minimum={1}
            maximum={MAX_TAGS_PER_SET}
            formatValue={value => formatCount(value, 'tag')}
            subtitle="Always-keep tags, then the least recently posted"
            onChange={quickPickCount => dispatch(updateSettings({ quickPickCount }))}
          />
        )}
      </CardGroup>
      {tags.length > 0 && (
        <>
          <Button
            mode="surface"
            icon="auto-fix"
            label={`Pick ${pickCount} for me`}
            onPress={pickAutomatically}
          />
          <SectionHeader
            title="Tags"
            count={tags.length}
            action={
              <Button
                isSmall
                mode="text"
                label="Clear"
                disabled={pickedTags.length === 0}
                onPress={() => setTappedTags([])}
              />
            }
          />
        </>
      )}
    </>
  )
  const emptyState =
    sets.length > 0 ? (
      <CardGroup>
        <ListRow title="No tags to pick from" subtitle="Choose a set that has tags." />
      </CardGroup>
    ) : (
      <ToolIntro
        icon={ICONS.quickPick}
        title="Just a few tags"
        message="Choose one or more sets, then tap the tags for this post."
        requiredSetCount={1}
      />
    )
  return (
    <Screen title="Quick Pick">
      <ChipList tags={tags} renderChip={renderChip} header={header} emptyState={emptyState} />
      {tags.length > 0 && (
        <BottomBar>
          <Button
            icon={ICONS.copy}
            label={pickedTags.length > 0 ? `Copy ${formatCount(pickedTags.length, 'tag')}` : 'Copy'}
            disabled={pickedTags.length === 0}
            onPress={() => void copyWithLogOffer({ tags: pickedTags, spellings }, setId)}
          />
        </BottomBar>
      )}
    </Screen>
  )
}
