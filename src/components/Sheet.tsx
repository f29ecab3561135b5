import { MAX_CONTENT_WIDTH } from '@app/constants/layout'
import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useColors } from '@app/hooks/useColors'
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { Portal } from 'react-native-paper'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type Props = { label: string; onClose: () => void; children: ReactNode }

const FADE_IN = FadeIn.duration(150)
const FADE_OUT = FadeOut.duration(150)
const MAX_HEIGHT_FRACTION = 0.88

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().outline }]} />
}

/** A bottom sheet that is open while it is mounted. It closes by backdrop, swipe or Back. */
export function Sheet({ label, onClose, children }: Props): ReactElement {
  const colors = useColors()
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  useAnnouncement(label)
  useEffect(() => Keyboard.dismiss(), [])
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  const marginHorizontal = Math.max(0, (width - MAX_CONTENT_WIDTH) / 2)
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <BottomSheet
          // By default the sheet is one accessible element, which hides its controls.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.surface, marginHorizontal }]}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 12 }}>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: 10,
    marginBottom: 12,
  },
})
