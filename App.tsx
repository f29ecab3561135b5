import { ActionSheetHost } from '@app/components/ActionSheetHost'
import { ToastHost } from '@app/components/ToastHost'
import type { Device } from '@app/device/types'
import { DeviceContext } from '@app/hooks/useDevice'
import { NewerFormatError } from '@app/modules/persistence/load'
import { AppNavigator } from '@app/navigation/AppNavigator'
import { CrashScreen } from '@app/screens/Crash/CrashScreen'
import { LoadFailureScreen } from '@app/screens/LoadFailure/LoadFailureScreen'
import { createAppStore, type AppStore } from '@app/store'
import { darkTheme, FONT_ASSETS, lightTheme } from '@app/theme'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import ErrorBoundary from 'react-native-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

type LoadResult = { store: AppStore } | { error: unknown }

function loadStore(device: Device): Promise<LoadResult> {
  return createAppStore(device).then(
    store => ({ store }),
    (error: unknown) => ({ error }),
  )
}

/** The splash screen stays until the fonts and the stored data have loaded, or failed to. */
export function App({ device }: { device: Device }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const [loadResult, setLoadResult] = useState<LoadResult>()
  const isReady = loadResult !== undefined && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void loadStore(device).then(setLoadResult)
  }, [device])
  useEffect(() => {
    if (isReady) device.hideSplashScreen()
  }, [device, isReady])

  const retryLoad = async (): Promise<boolean> => {
    const result = await loadStore(device)
    // After a double tap, the store that is already in use stays.
    setLoadResult(current => (current && 'store' in current ? current : result))
    return 'store' in result
  }
  const renderContent = (result: LoadResult): ReactElement =>
    'store' in result ? (
      <StoreProvider store={result.store}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AppNavigator />
        </ErrorBoundary>
      </StoreProvider>
    ) : (
      <LoadFailureScreen
        isNewerFormat={result.error instanceof NewerFormatError}
        onRetry={retryLoad}
      />
    )

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.header }]}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <PaperProvider theme={theme}>
              <ToastHost>
                <ActionSheetHost>{isReady && renderContent(loadResult)}</ActionSheetHost>
              </ToastHost>
            </PaperProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
