import { SAVE_FAILURE_MESSAGE } from '@app/constants/messages'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useColors } from '@app/hooks/useColors'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { saveData } from '@app/modules/storageThunks'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import { Row } from './Stack'

/** Stays on every screen from a failed save until one succeeds. */
export function SaveFailureBanner(): ReactElement | null {
  const dispatch = useAppDispatch()
  const hasFailed = useAppSelector(state => state.saveStatus.hasFailed)
  const backgroundColor = useColors().carriedContainer
  const paddingHorizontal = useContentPadding()
  if (!hasFailed) return null
  return (
    <Row gap={10} style={{ backgroundColor, paddingHorizontal }}>
      <Icon name="alert-circle-outline" size={20} color="onCarriedContainer" />
      <AppText color="onCarriedContainer" style={styles.message}>
        {SAVE_FAILURE_MESSAGE}
      </AppText>
      <Button
        isSmall
        mode="destructiveText"
        label="Retry"
        onPress={() => void dispatch(saveData())}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ message: { flex: 1 } })
