import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_START_MS = 60000;

export async function saveJsonFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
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
  const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
  if (canceled || assets.length === 0) return null;
  const [{ file }] = assets;
  return { size: file.size, readText: () => readText(file) };
}
