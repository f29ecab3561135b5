import type { Device } from '@app/device/types'
import type { AppData } from '@app/lib/models'
import { browserStorage, createBrowserDevice } from './browserDevice'
import { createExtremeData } from './extremeData'
import { DATA_SIZES, generateData, generateSimilarSets } from './generatedData'
import { createMemoryStorage, seedStorage } from './memoryStorage'
import { createSampleData } from './sampleData'

const DATASETS: Record<string, (now: Date) => AppData> = {
  sample: createSampleData,
  extreme: createExtremeData,
  limits: now => generateData(DATA_SIZES.large, now),
  similar: generateSimilarSets,
}

async function rejectOperation(): Promise<never> {
  throw new Error('The fail query parameter rejected this storage operation')
}

/** Creates the browser's Device as the query parameters ask. CONTRIBUTING.md lists them. */
export async function createPreviewDevice(parameters: URLSearchParams): Promise<Device> {
  const startTime = parameters.get('now')
  const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0
  const getCurrentTime = (): Date => new Date(Date.now() + clockOffsetMs)

  // A dataset lives in memory, so that it never replaces what was typed into the plain preview.
  const createData = DATASETS[parameters.get('data') ?? '']
  const storage = createData ? createMemoryStorage() : { ...browserStorage }
  if (createData) await seedStorage(storage, createData(getCurrentTime()))

  const device = { ...createBrowserDevice(storage), getCurrentTime }
  const failure = parameters.get('fail')
  if (failure === 'save') storage.save = rejectOperation
  if (failure === 'load') storage.load = rejectOperation
  if (failure === 'planner') {
    device.getFirstWeekday = () => {
      throw new Error('The fail query parameter crashed the Planner')
    }
  }
  return device
}
