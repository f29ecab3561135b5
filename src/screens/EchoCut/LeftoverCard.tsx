import { AppText } from '@app/components/AppText'
import { Card } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { Row } from '@app/components/Stack'
import { TagChip, TagChipButton } from '@app/components/TagChip'
import { ChipWrap } from '@app/components/TagChips'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import type { SpelledTags } from '@app/lib/models'
import { selectAlwaysKeepTags } from '@app/modules/selectors'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  FadeInDown,
  FadeOutDown,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated'

type Props = SpelledTags & { keptTags: ReadonlySet<string>; onCut: (tag: string) => void }

// Reanimated skips these animations while Reduce Motion is on.
const CHIP_ANIMATIONS = {
  entering: FadeInDown.duration(200),
  exiting: FadeOutDown.duration(150),
  layout: LinearTransition.duration(200),
}

/** Beyond this, most chips are off screen, and animating them would delay the screen. */
const MAX_ANIMATED_CHIP_COUNT = 40

/** The tags that will be copied. A kept tag is a button that cuts it again. */
export function LeftoverCard({ tags, spellings, keptTags, onCut }: Props): ReactElement {
  const spellTag = useTagSpeller()
  const alwaysKeepTags = useAppSelector(selectAlwaysKeepTags)

  const renderChip = (tag: string): ReactElement => {
    const label = spellTag(tag, spellings)
    const isAlwaysKept = alwaysKeepTags.includes(tag)
    if (!keptTags.has(tag))
      return <TagChip label={label} icon={isAlwaysKept ? ICONS.alwaysKeep : undefined} />
    return (
      <TagChipButton
        label={label}
        tone="outlined"
        icon={isAlwaysKept ? ICONS.alwaysKeep : 'undo-variant'}
        aria-label={`Cut ${label}, ${isAlwaysKept ? 'always kept' : 'kept'}`}
        onPress={() => onCut(tag)}
        style={styles.keptChip}
      />
    )
  }
  return (
    <Card>
      <LayoutAnimationConfig skipEntering skipExiting>
        <ChipWrap>
          {tags.map((tag, index) =>
            index < MAX_ANIMATED_CHIP_COUNT ? (
              <Animated.View key={tag} {...CHIP_ANIMATIONS} style={styles.chip}>
                {renderChip(tag)}
              </Animated.View>
            ) : (
              <View key={tag} style={styles.chip}>
                {renderChip(tag)}
              </View>
            ),
          )}
        </ChipWrap>
      </LayoutAnimationConfig>
      {tags.some(tag => alwaysKeepTags.includes(tag)) && (
        <Row gap={4}>
          <Icon name={ICONS.alwaysKeep} size={16} />
          <AppText variant="secondary">Always kept</AppText>
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  // The touch area must not make this line of chips taller than the others.
  keptChip: { marginVertical: -6 },
})
