import { useColors } from '@app/hooks/useColors'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { Button } from './Button'
import { IconButton } from './IconButton'
import { SaveFailureBanner } from './SaveFailureBanner'
import { Column } from './Stack'
import { TopBar, type TopBarProps } from './TopBar'

type Props = TopBarProps & { children: ReactNode }

/** The header and background of every screen, including those shown without a store. */
export function ScreenFrame({ children, ...topBarProps }: Props): ReactElement {
  return (
    <Column isFlexible style={{ backgroundColor: useColors().background }}>
      <TopBar {...topBarProps} />
      {children}
    </Column>
  )
}

/** A pushed screen. Its header has a back button unless `startAction` replaces it. */
export function Screen({ children, ...props }: Props): ReactElement {
  const navigation = useNavigation()
  const backButton = (
    <IconButton
      icon="chevron-left"
      color="onHeader"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  )
  return (
    <ScreenFrame startAction={backButton} {...props}>
      <SaveFailureBanner />
      {children}
    </ScreenFrame>
  )
}

/** The screen of a tab. Its header opens Settings. */
export function TabScreen({ startAction = null, ...props }: Props): ReactElement {
  const navigation = useNavigation()
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      color="onHeader"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  )
  return <Screen startAction={startAction} endAction={settingsButton} {...props} />
}

/** A form with Close and Save in its header. */
export function FormScreen({ onSave, ...props }: Props & { onSave: () => void }): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen
      startAction={
        <IconButton
          icon="close"
          color="onHeader"
          label="Close"
          onPress={() => navigation.goBack()}
        />
      }
      endAction={<Button isSmall mode="header" label="Save" onPress={onSave} />}
      {...props}
    />
  )
}
