import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { CreateSetButton } from '@app/components/CreateSetButton'
import { EmptyState } from '@app/components/EmptyState'
import { ScrollContent } from '@app/components/ScrollContent'
import { CHIP_RADIUS } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const ILLUSTRATION_CHIPS = [
  { label: '#goldenhour', left: 0, top: 12, rotate: '-8deg' },
  { label: '#sourdough', left: 138, top: 2, rotate: '6deg' },
  { label: '#travel', left: 36, top: 62, rotate: '4deg', isCut: true },
  { label: '#slowliving', left: 124, top: 58, rotate: '-4deg' },
]

function ChipIllustration(): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_CHIPS.map(({ label, left, top, rotate, isCut }) => (
        <View
          key={label}
          style={[
            styles.chip,
            {
              left,
              top,
              transform: [{ rotate }],
              backgroundColor: isCut ? colors.carriedContainer : colors.surface,
            },
          ]}
        >
          <AppText
            allowFontScaling={false}
            color={isCut ? 'onCarriedContainer' : 'onPrimaryContainer'}
            style={isCut && styles.cutLabel}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

/** `children` are the Library's cards, which can apply without any set. */
export function EmptyLibrary({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation()
  return (
    <ScrollContent>
      {children}
      <EmptyState
        illustration={<ChipIllustration />}
        title="No sets yet"
        message="Save the hashtags you reuse, then copy them in one tap. Everything stays on this phone."
      >
        <CreateSetButton />
        <Button
          mode="surface"
          label="Bring in sets from notes"
          onPress={() => navigation.navigate('BulkImport')}
        />
        <Button
          mode="text"
          label="Import a backup"
          onPress={() => navigation.navigate('BackupImport')}
        />
      </EmptyState>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  illustration: { width: 250, height: 112 },
  chip: {
    position: 'absolute',
    borderRadius: CHIP_RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  cutLabel: { textDecorationLine: 'line-through' },
})
