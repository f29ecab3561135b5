import { useColors } from '@app/hooks/useColors'
import { useContentPadding } from '@app/hooks/useContentPadding'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import { Row } from './Stack'

export type TopBarProps = {
  /** Without a title, the bar shows the wordmark. */
  title?: string
  startAction?: ReactNode
  endAction?: ReactNode
  searchField?: ReactNode
}

export function TopBar({ title, startAction, endAction, searchField }: TopBarProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top
  const paddingHorizontal = useContentPadding()
  return (
    <View style={{ backgroundColor: useColors().header, paddingTop, paddingHorizontal }}>
      <Row gap={4} style={styles.titleRow}>
        <View style={styles.start}>{startAction}</View>
        <AppText
          role="heading"
          variant={title ? 'headline' : 'wordmark'}
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          style={styles.title}
        >
          {title ?? 'sharpset'}
        </AppText>
        <View style={styles.end}>{endAction}</View>
      </Row>
      {searchField ? <View style={styles.search}>{searchField}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 56, marginHorizontal: -4 },
  start: { minWidth: 48, alignItems: 'flex-start' },
  end: { minWidth: 48, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  search: { paddingTop: 2, paddingBottom: 14 },
})
