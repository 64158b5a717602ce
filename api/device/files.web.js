import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_START_MS = 60000;

/** A page is never told whether its download was kept. */
export async function saveJsonFiles(files) {
  for (const { name, text } of files) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  }
  return 'unknown';
}

// Unlike Blob.text(), FileReader follows a UTF-16 byte-order mark.
const readText = (file) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

export async function pickTextFile() {
  // By default the picker reads the whole file, however large, before its size can be checked.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ file }] = assets;
  return { size: file.size, readText: () => readText(file), release() {} };
}

export function discardLeftCopies() {}
