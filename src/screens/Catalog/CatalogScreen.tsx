import catalog from '@app/assets/catalog.json'
import { AppText } from '@app/components/AppText'
import { CardGroup } from '@app/components/Card'
import { CardList } from '@app/components/CardList'
import { NoMatches } from '@app/components/EmptyState'
import { ListRow, SetNameRow } from '@app/components/ListRow'
import { Notice } from '@app/components/Notice'
import { TabScreen } from '@app/components/Screen'
import { SearchField } from '@app/components/SearchField'
import { SetPicker } from '@app/components/SetPicker'
import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useSetActions } from '@app/hooks/useSetActions'
import { useSet } from '@app/hooks/useSets'
import { useToast } from '@app/hooks/useToast'
import { searchCatalog } from '@app/lib/catalog'
import { formatCount } from '@app/lib/text'
import { addTagToSet, removeTagFromSet } from '@app/modules/setThunks'
import sumBy from 'lodash/sumBy'
import xor from 'lodash/xor'
import { useMemo, useState, type ReactElement } from 'react'
import { CategoryRow } from './CategoryRow'

/** A search that matches more tags than this lists its categories collapsed. */
const MAX_EXPANDED_TAG_COUNT = 60

const FULL_SET_MESSAGE = `This set is full: it holds up to ${MAX_TAGS_PER_SET} tags.`

/** The bundled tag ideas by category. Tapping a tag adds it to the chosen set. */
export function CatalogScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const device = useDevice()
  const showToast = useToast()
  const { openNewSet } = useSetActions()
  const hasSets = useAppSelector(state => state.sets.length > 0)
  const [targetSetId, setTargetSetId] = useState<string>()
  const targetSet = useSet(targetSetId)
  // `tag` is the tag whose tap opened the picker.
  const [picker, setPicker] = useState<{ tag?: string } | null>(null)
  // The categories that the user has toggled away from `startsExpanded`.
  const [toggledIds, setToggledIds] = useState<string[]>([])
  const [typedQuery, setTypedQuery] = useState('')
  const query = typedQuery.trim()
  const categories = useMemo(() => searchCatalog(catalog, query), [query])

  const startsExpanded = sumBy(categories, ({ tags }) => tags.length) <= MAX_EXPANDED_TAG_COUNT

  const changeQuery = (text: string): void => {
    setTypedQuery(text)
    setToggledIds([])
  }
  const addTag = (setId: string, tag: string): void => {
    if (!dispatch(addTagToSet(setId, tag))) return showToast(FULL_SET_MESSAGE)
    device.playHaptic('selection')
    showToast(`Added ${tag}`, {
      label: 'Undo',
      onPress: () => dispatch(removeTagFromSet(setId, tag)),
    })
  }
  const handleTagPress = (tag: string): void => {
    if (targetSet?.tags.includes(tag))
      showToast(`${tag} is already in this set`, {
        label: 'Remove',
        onPress: () => dispatch(removeTagFromSet(targetSet.id, tag)),
      })
    else if (targetSet) addTag(targetSet.id, tag)
    else if (hasSets) setPicker({ tag })
    else
      showToast('You need a set to add tags to', {
        label: 'Create set',
        onPress: () => openNewSet({ name: '', tags: [tag] }),
      })
  }
  const selectTarget = (setId: string): void => {
    setTargetSetId(setId)
    if (picker?.tag) addTag(setId, picker.tag)
  }

  const targetRow = hasSets ? (
    <SetNameRow
      title={targetSet?.name ?? 'Choose a set'}
      subtitle={
        targetSet
          ? `Adding to this set · ${formatCount(targetSet.tags.length, 'tag')}`
          : 'The tags you tap go into it'
      }
      trailing={
        targetSet && (
          <AppText variant="label" color="primary">
            Change
          </AppText>
        )
      }
      onPress={() => setPicker({})}
    />
  ) : (
    <ListRow
      title="Create a set first"
      titleVariant="title"
      subtitle="Then tap tags here to add them to it"
      onPress={() => openNewSet()}
    />
  )
  return (
    <TabScreen
      title="Catalog"
      searchField={
        <SearchField label="Search the catalog" value={typedQuery} onChange={changeQuery} />
      }
    >
      <CardList
        items={categories}
        getKey={category => category.id}
        renderRow={category => (
          <CategoryRow
            category={category}
            isExpanded={toggledIds.includes(category.id) !== startsExpanded}
            targetTags={targetSet?.tags ?? []}
            onToggle={() => setToggledIds(xor(toggledIds, [category.id]))}
            onTagPress={handleTagPress}
          />
        )}
        header={
          <>
            <CardGroup>{targetRow}</CardGroup>
            {targetSet?.tags.length === MAX_TAGS_PER_SET && (
              <Notice tone="warning" message={FULL_SET_MESSAGE} />
            )}
          </>
        }
        emptyState={
          <NoMatches
            message="The catalog has no category or tag like that."
            onReset={() => changeQuery('')}
          />
        }
        scrollResetKey={query}
      />
      {picker && (
        <SetPicker
          selectedSetId={targetSetId}
          onSelect={selectTarget}
          onClose={() => setPicker(null)}
        />
      )}
    </TabScreen>
  )
}
