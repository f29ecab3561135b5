import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { CardList } from '@app/components/CardList'
import { EmptyState } from '@app/components/EmptyState'
import { IconButton } from '@app/components/IconButton'
import { ListRow } from '@app/components/ListRow'
import { Screen } from '@app/components/Screen'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useAlwaysKeepToggle } from '@app/hooks/useAlwaysKeepToggle'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { findSpellings } from '@app/lib/spellings'
import { selectAlwaysKeepTags, selectSets } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'

/** The tags that Echo Cut starts in the leftover list. */
export function AlwaysKeepScreen({ navigation }: StackProps<'AlwaysKeep'>): ReactElement {
  const tags = useAppSelector(selectAlwaysKeepTags)
  const sets = useAppSelector(selectSets)
  const spellTag = useTagSpeller()
  const toggleAlwaysKeep = useAlwaysKeepToggle()

  const renderRow = (tag: string): ReactElement => {
    const label = spellTag(tag, findSpellings(tag, sets))
    return (
      <ListRow
        title={label}
        trailing={
          <IconButton
            icon="close"
            label={`Stop keeping ${label}`}
            onPress={() => toggleAlwaysKeep(tag)}
          />
        }
      />
    )
  }
  return (
    <Screen title="Always keep">
      <CardList
        items={tags}
        getKey={tag => tag}
        renderRow={renderRow}
        header={
          tags.length > 0 && (
            <AppText variant="secondary">
              Echo Cut leaves these tags in, and Quick Pick takes them first.
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            illustration={ICONS.alwaysKeep}
            title="No tags yet"
            message="In Echo Cut, tap the lock beside a carried tag, such as your own brand tag, and it will stay in."
          >
            <Button
              mode="surface"
              label="Go to the Library"
              onPress={() => navigation.popTo('MainTabs', { screen: 'Library' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  )
}
