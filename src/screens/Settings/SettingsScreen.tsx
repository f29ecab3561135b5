import { CardGroup } from '@app/components/Card'
import { EchoWindowRow } from '@app/components/EchoWindowRow'
import { ListRow } from '@app/components/ListRow'
import { RadioRow } from '@app/components/RadioRow'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { SwitchRow } from '@app/components/SwitchRow'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import type { Settings } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import { selectSettings } from '@app/modules/selectors'
import { updateSettings } from '@app/modules/settingsSlice'
import type { StackProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { DataSection } from './DataSection'

/** Preferences, export and import, and the privacy promise. */
export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch()
  const { appVersion } = useDevice()
  const { echoWindow, separator, showCapitals } = useAppSelector(selectSettings)
  const alwaysKeepCount = useAppSelector(state => state.alwaysKeepTags.length)
  const changeSettings = (changes: Partial<Settings>): void =>
    void dispatch(updateSettings(changes))
  return (
    <Screen title="Settings">
      <ScrollContent>
        <SectionHeader title="Echo Cut" />
        <CardGroup>
          <EchoWindowRow
            value={echoWindow}
            subtitle="Default window"
            onChange={value => changeSettings({ echoWindow: value })}
          />
          <ListRow
            title="Always keep"
            subtitle={alwaysKeepCount > 0 ? formatCount(alwaysKeepCount, 'tag') : 'No tags yet'}
            onPress={() => navigation.navigate('AlwaysKeep')}
          />
        </CardGroup>
        <SectionHeader title="Copying" />
        <CardGroup>
          <RadioRow
            title="Space between tags"
            isSelected={separator === 'space'}
            onPress={() => changeSettings({ separator: 'space' })}
          />
          <RadioRow
            title="New line between tags"
            isSelected={separator === 'newline'}
            onPress={() => changeSettings({ separator: 'newline' })}
          />
          <SwitchRow
            title="Copy with my capitals"
            subtitle="#SlowTravel, so screen readers hear the words"
            isOn={showCapitals}
            onToggle={() => changeSettings({ showCapitals: !showCapitals })}
          />
        </CardGroup>
        <DataSection />
        <SectionHeader title="About" />
        <CardGroup>
          <ListRow title="Sharpset" subtitle={`Version ${appVersion}`} />
          <ListRow
            title="Private by design"
            subtitle="No account, ads, analytics or network. Your sets, plans and posts stay on this phone unless you export them, and they aren’t in your phone’s cloud backup."
          />
        </CardGroup>
      </ScrollContent>
    </Screen>
  )
}
