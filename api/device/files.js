import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a JSON file through the share sheet. Neither system says whether the writer went on to save it. */
export async function saveJsonFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Resolves to `{ size, readText() }`, or to null when the writer cancels. */
export async function pickTextFile() {
  // Any type, since mail and chat apps often pass JSON on as plain text or as unknown bytes.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, readText: () => file.text() };
}
