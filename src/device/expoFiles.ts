import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync, type SharingOptions } from 'expo-sharing'
import type { Files, PickedFile, SharedFile } from './types'

const EXPORT_DIRECTORY_NAME = 'exports'
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker'

const SHARING_OPTIONS: Record<SharedFile['format'], SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
}

async function pickFile(): Promise<PickedFile | null> {
  // Android can report JSON as application/octet-stream, so every type is offered.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
  const asset = result.assets?.[0]
  if (!asset) return null
  const file = new File(asset.uri)
  // `asset.size` is optional; the size of the cached copy is not.
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() }
}

async function shareFile({ name, format, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name)
  file.create({ intermediates: true, overwrite: true })
  await file.write(content)
  await shareAsync(file.uri, SHARING_OPTIONS[format])
}

async function clearCache(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName)
    if (directory.exists) directory.delete()
  }
}

export const expoFiles: Files = { pickFile, shareFile, clearCache }
