import type { AppTheme } from '@app/theme'
import { useTheme } from 'react-native-paper'

export function useColors(): AppTheme['colors'] {
  return useTheme<AppTheme>().colors
}
