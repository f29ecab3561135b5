import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { CardList } from '@app/components/CardList'
import { EchoWindowRow } from '@app/components/EchoWindowRow'
import { ListRow } from '@app/components/ListRow'
import { MissingSetScreen } from '@app/components/MissingSetScreen'
import { Notice } from '@app/components/Notice'
import { Screen } from '@app/components/Screen'
import { SectionHeader } from '@app/components/SectionHeader'
import { SetSelectorRow } from '@app/components/SetSelectorRow'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useAlwaysKeepToggle } from '@app/hooks/useAlwaysKeepToggle'
import { useClock } from '@app/hooks/useClock'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useSet } from '@app/hooks/useSets'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { formatShortDate } from '@app/lib/dateFormat'
import type { PostLog, TagSet } from '@app/lib/models'
import { selectAlwaysKeepTags } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import { useNavigation } from '@react-navigation/native'
import uniq from 'lodash/uniq'
import { useState, type ReactElement } from 'react'
import { AllCarriedCard } from './AllCarriedCard'
import { CarriedRow } from './CarriedRow'
import { LeftoverCard } from './LeftoverCard'
import { useEchoCut } from './useEchoCut'

function describeWindow(windowPosts: PostLog[], today: string): string {
  const endPosts = [windowPosts.at(-1), windowPosts[0]]
  const dates = uniq(endPosts.flatMap(post => (post ? formatShortDate(post.postedAt, today) : [])))
  return dates.length > 0 ? `${dates.join(' to ')}, any set` : 'From any set'
}

type Props = { set: TagSet; onSetChange: (setId: string) => void }

function EchoCutContent({ set, onSetChange }: Props): ReactElement {
  const navigation = useNavigation()
  const { today } = useClock()
  const spellTag = useTagSpeller()
  const toggleAlwaysKeep = useAlwaysKeepToggle()
  const { copyWithLogOffer } = useCopyTags()
  const alwaysKeepTags = useAppSelector(selectAlwaysKeepTags)
  const [windowSize, setWindowSize] = useState(useAppSelector(state => state.settings.echoWindow))
  const { carriedTags, leftoverTags, windowPosts, keptTags, smallerWindowSize, overrideTags } =
    useEchoCut(set.tags, windowSize)

  const alwaysKeep = (tag: string): void => {
    overrideTags([tag], undefined)
    if (!alwaysKeepTags.includes(tag)) toggleAlwaysKeep(tag)
  }
  const renderLeftover = (): ReactElement => {
    if (leftoverTags.length > 0) {
      return (
        <LeftoverCard
          tags={leftoverTags}
          spellings={set.spellings}
          keptTags={keptTags}
          onCut={tag => overrideTags([tag], false)}
        />
      )
    }
    if (set.tags.length > 0) {
      return (
        <AllCarriedCard
          setId={set.id}
          smallerWindowSize={smallerWindowSize}
          onWindowChange={setWindowSize}
          onSetChange={onSetChange}
        />
      )
    }
    return (
      <CardGroup>
        <ListRow
          title="This set has no tags"
          subtitle="Add some in the editor"
          onPress={() => navigation.navigate('SetEditor', { setId: set.id })}
        />
      </CardGroup>
    )
  }

  const hasPosts = windowPosts.length > 0
  const keepAllButton = carriedTags.length > 0 && (
    <Button
      isSmall
      mode="text"
      label="Keep all"
      onPress={() =>
        overrideTags(
          carriedTags.map(({ tag }) => tag),
          true,
        )
      }
    />
  )
  const header = (
    <>
      <CardGroup>
        <SetSelectorRow set={set} onSelect={onSetChange} />
        <EchoWindowRow
          value={windowSize}
          subtitle={describeWindow(windowPosts, today)}
          onChange={setWindowSize}
        />
      </CardGroup>
      {!hasPosts && <Notice tone="info" message="No posts logged yet; nothing to cut" />}
      <SectionHeader title="Leftover tags" detail={`${leftoverTags.length} to copy`} />
      {renderLeftover()}
      {hasPosts && (
        <SectionHeader title="Carried tags" count={carriedTags.length} action={keepAllButton} />
      )}
    </>
  )
  const nothingCarriedCard = (
    <CardGroup>
      <ListRow
        title="Nothing to cut"
        subtitle={
          keptTags.size > 0
            ? 'You’re keeping every carried tag.'
            : 'These posts used none of this set’s tags.'
        }
      />
    </CardGroup>
  )
  return (
    <Screen title="Echo Cut">
      <CardList
        items={carriedTags}
        getKey={({ tag }) => tag}
        renderRow={carriedTag => (
          <CarriedRow
            carriedTag={carriedTag}
            label={spellTag(carriedTag.tag, set.spellings)}
            onKeep={() => overrideTags([carriedTag.tag], true)}
            onAlwaysKeep={() => alwaysKeep(carriedTag.tag)}
          />
        )}
        header={header}
        emptyState={hasPosts ? nothingCarriedCard : undefined}
      />
      <BottomBar>
        <Button
          icon={ICONS.copy}
          label="Copy leftover"
          disabled={leftoverTags.length === 0}
          onPress={() =>
            void copyWithLogOffer({ tags: leftoverTags, spellings: set.spellings }, set.id)
          }
        />
      </BottomBar>
    </Screen>
  )
}

/** Removes from a set the tags that the most recent posts used, and copies the rest. */
export function EchoCutScreen({ navigation, route }: StackProps<'EchoCut'>): ReactElement {
  const set = useSet(route.params.setId)
  if (!set) return <MissingSetScreen />
  return <EchoCutContent set={set} onSetChange={setId => navigation.setParams({ setId })} />
}
