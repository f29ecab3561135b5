import { AppText } from '@app/components/AppText'
import { Card, CardGroup } from '@app/components/Card'
import { CardList } from '@app/components/CardList'
import { Icon } from '@app/components/Icon'
import { ListRow, SetNameRow } from '@app/components/ListRow'
import { OutcomeAverageRow } from '@app/components/OutcomeAverageRow'
import { Screen } from '@app/components/Screen'
import { SectionHeader } from '@app/components/SectionHeader'
import { Column } from '@app/components/Stack'
import { SwitchRow } from '@app/components/SwitchRow'
import { TextPromptDialog } from '@app/components/TextPromptDialog'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useAlwaysKeepToggle } from '@app/hooks/useAlwaysKeepToggle'
import { useClock } from '@app/hooks/useClock'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { formatRelativeDate } from '@app/lib/dateFormat'
import { findSpellings } from '@app/lib/spellings'
import { INVALID_REASON_LABELS, parseTags } from '@app/lib/tagParser'
import { formatCount } from '@app/lib/text'
import { getLastPostedAt } from '@app/lib/usage'
import { selectPostsNewestFirst, selectSortedSets } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import { useMemo, useState, type ReactElement } from 'react'
import { useTagReplacement } from './useTagReplacement'

function validateSingleTag(text: string): string | null {
  const {
    tags,
    invalidTokens: [invalidToken],
  } = parseTags(text)
  if (invalidToken) return `${INVALID_REASON_LABELS[invalidToken.reason]}.`
  return tags.length === 1 ? null : 'Enter one tag, without spaces.'
}

/** One tag: how often it was posted, its averages and the sets that contain it. */
export function TagDetailScreen({ navigation, route }: StackProps<'TagDetail'>): ReactElement {
  const { tag } = route.params
  const { now, today } = useClock()
  const allPosts = useAppSelector(selectPostsNewestFirst)
  const allSets = useAppSelector(selectSortedSets)
  const posts = useMemo(() => allPosts.filter(post => post.tags.includes(tag)), [allPosts, tag])
  const sets = useMemo(() => allSets.filter(set => set.tags.includes(tag)), [allSets, tag])
  const isAlwaysKept = useAppSelector(state => state.alwaysKeepTags.includes(tag))
  const toggleAlwaysKeep = useAlwaysKeepToggle()
  const { confirmRename, confirmRemoval } = useTagReplacement(tag, sets.length)
  const [isRenaming, setIsRenaming] = useState(false)
  const label = useTagSpeller()(tag, findSpellings(tag, sets) ?? findSpellings(tag, posts))
  const lastPostedAt = getLastPostedAt(posts, now)
  const usageParts = [
    posts.length > 0 ? `Posted ${formatCount(posts.length, 'time')}` : 'Never posted',
    lastPostedAt && `most recently ${formatRelativeDate(lastPostedAt, today)}`,
  ]

  const header = (
    <>
      <Card>
        <Column gap={2}>
          <AppText variant="headline" color="primary">
            {label}
          </AppText>
          <AppText variant="secondary">{usageParts.filter(Boolean).join(', ')}</AppText>
        </Column>
        {posts.length > 0 && (
          <>
            <AppText variant="overline">Average per post</AppText>
            <OutcomeAverageRow posts={posts} />
          </>
        )}
      </Card>
      <CardGroup>
        <SwitchRow
          title="Always keep"
          subtitle="Echo Cut leaves this tag in"
          isOn={isAlwaysKept}
          onToggle={() => toggleAlwaysKeep(tag)}
        />
        {sets.length > 0 && (
          <ListRow
            leading={<Icon name="pencil-outline" color="primary" />}
            title="Rename in every set"
            onPress={() => setIsRenaming(true)}
          />
        )}
        {sets.length > 0 && (
          <ListRow
            leading={<Icon name={ICONS.delete} color="error" />}
            title="Remove from every set"
            titleColor="error"
            trailing={null}
            onPress={confirmRemoval}
          />
        )}
      </CardGroup>
      <SectionHeader title="Sets with this tag" count={sets.length} />
    </>
  )
  return (
    <Screen title="Tag">
      <CardList
        items={sets}
        getKey={set => set.id}
        renderRow={set => (
          <SetNameRow
            title={set.name}
            subtitle={formatCount(set.tags.length, 'tag')}
            onPress={() => navigation.navigate('SetDetail', { setId: set.id })}
          />
        )}
        header={header}
        emptyState={
          <CardGroup>
            <ListRow title="In no set" subtitle="Only your logged posts have this tag." />
          </CardGroup>
        }
      />
      {isRenaming && (
        <TextPromptDialog
          title="Rename tag"
          fieldLabel="New tag"
          initialValue={label}
          confirmLabel="Continue"
          validate={validateSingleTag}
          onConfirm={confirmRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  )
}
