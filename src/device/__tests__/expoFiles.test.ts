import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { expoFiles } from '../expoFiles'

const mockFiles = new Map<string, string>()

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
// Models the documented behavior: `create` refuses an existing file, and `write` is asynchronous.
jest.mock('expo-file-system', () => {
  class File {
    constructor(...segments) {
      this.uri = segments.join('/')
    }
    get size() {
      return mockFiles.get(this.uri).length
    }
    create({ overwrite }) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists`)
      mockFiles.set(this.uri, '')
    }
    async write(content) {
      await new Promise(resolve => setTimeout(resolve))
      mockFiles.set(this.uri, content)
    }
    async bytes() {
      return Buffer.from(mockFiles.get(this.uri))
    }
  }
  class Directory extends File {
    get exists() {
      return [...mockFiles.keys()].some(uri => uri.startsWith(`${this.uri}/`))
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`)
      for (const uri of mockFiles.keys()) if (uri.startsWith(`${this.uri}/`)) mockFiles.delete(uri)
    }
  }
  return { File, Directory, Paths: { cache: 'cache' } }
})

const backup = { name: 'backup.json', format: 'json', content: '{}' }

beforeEach(() => {
  mockFiles.clear()
  jest.resetAllMocks()
})

test('pickFile resolves to null on a cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await expoFiles.pickFile()).toBeNull()
})

test('pickFile reads the size and bytes of an asset that has no size', async () => {
  mockFiles.set('cache/DocumentPicker/1', 'abc')
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.json', uri: 'cache/DocumentPicker/1' }],
  })
  const file = await expoFiles.pickFile()
  expect([file.name, file.byteCount, String(await file.readBytes())]).toEqual(['a.json', 3, 'abc'])
})

test('shareFile shares only after the write has finished', async () => {
  const sharedContents = []
  shareAsync.mockImplementation(async uri => sharedContents.push(mockFiles.get(uri)))
  await expoFiles.shareFile(backup)
  expect(sharedContents).toEqual(['{}'])
})

test('shareFile declares the type for both platforms', async () => {
  await expoFiles.shareFile(backup)
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  })
})

test('shareFile overwrites an export of the same name', async () => {
  mockFiles.set('cache/exports/backup.json', 'old')
  await expoFiles.shareFile(backup)
  expect(mockFiles.get('cache/exports/backup.json')).toBe('{}')
})

test('shareFile rejects if the share sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('Another share is in progress'))
  await expect(expoFiles.shareFile(backup)).rejects.toThrow('in progress')
})

test('clearCache deletes exports and picked copies only', async () => {
  for (const uri of ['cache/exports/a', 'cache/DocumentPicker/b', 'cache/fonts/c'])
    mockFiles.set(uri, '')
  await expoFiles.clearCache()
  expect([...mockFiles.keys()]).toEqual(['cache/fonts/c'])
})

test('clearCache succeeds without any cached file', async () => {
  await expect(expoFiles.clearCache()).resolves.toBeUndefined()
})
