import { useColors } from '@app/hooks/useColors'
import { useSaveRetry } from '@app/hooks/useSaveRetry'
import { AlwaysKeepScreen } from '@app/screens/AlwaysKeep/AlwaysKeepScreen'
import { AuditScreen } from '@app/screens/Audit/AuditScreen'
import { BackupImportScreen } from '@app/screens/BackupImport/BackupImportScreen'
import { BlendScreen } from '@app/screens/Blend/BlendScreen'
import { BulkImportScreen } from '@app/screens/BulkImport/BulkImportScreen'
import { CompareScreen } from '@app/screens/Compare/CompareScreen'
import { EchoCutScreen } from '@app/screens/EchoCut/EchoCutScreen'
import { LogPostScreen } from '@app/screens/LogPost/LogPostScreen'
import { PlanDayScreen } from '@app/screens/PlanDay/PlanDayScreen'
import { QuickPickScreen } from '@app/screens/QuickPick/QuickPickScreen'
import { RedundancyScanScreen } from '@app/screens/RedundancyScan/RedundancyScanScreen'
import { SetDetailScreen } from '@app/screens/SetDetail/SetDetailScreen'
import { SetEditorScreen } from '@app/screens/SetEditor/SetEditorScreen'
import { SettingsScreen } from '@app/screens/Settings/SettingsScreen'
import { TagCheckScreen } from '@app/screens/TagCheck/TagCheckScreen'
import { TagDetailScreen } from '@app/screens/TagDetail/TagDetailScreen'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ReactElement } from 'react'
import { MainTabs } from './MainTabs'
import type { StackRoutes } from './routes'

const Stack = createNativeStackNavigator<StackRoutes>()

// Every screen is a card: on iOS, a native modal would cover the app's sheet and snackbar.
export function AppNavigator(): ReactElement {
  const { background, header } = useColors()
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: header } }),
    [background, header],
  )
  useSaveRetry()
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainTabs" component={MainTabs} />
        <Stack.Screen name="SetEditor" component={SetEditorScreen} />
        <Stack.Screen name="SetDetail" component={SetDetailScreen} />
        <Stack.Screen name="EchoCut" component={EchoCutScreen} />
        <Stack.Screen name="QuickPick" component={QuickPickScreen} />
        <Stack.Screen name="LogPost" component={LogPostScreen} />
        <Stack.Screen name="TagDetail" component={TagDetailScreen} />
        <Stack.Screen name="PlanDay" component={PlanDayScreen} />
        <Stack.Screen name="Audit" component={AuditScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Blend" component={BlendScreen} />
        <Stack.Screen name="RedundancyScan" component={RedundancyScanScreen} />
        <Stack.Screen name="TagCheck" component={TagCheckScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="AlwaysKeep" component={AlwaysKeepScreen} />
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen name="BulkImport" component={BulkImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
