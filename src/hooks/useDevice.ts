import type { Device } from '@app/device/types'
import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export const DeviceContext = createContext<Device | null>(null)

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext')
}
