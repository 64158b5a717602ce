import axios from 'axios';

export const MAX_REPLY_BYTES = 4_000_000;

// The system's HTTP cache would keep the writer's words where "Delete all" cannot reach. A browser takes this as an
// option of fetch, since the header would need each service's leave. Only fetch obeys `maxContentLength` there.
const platformOptions = (headers) =>
  process.env.EXPO_OS === 'web'
    ? { adapter: 'fetch', fetchOptions: { cache: 'no-store' } }
    : { headers: { ...headers, 'Cache-Control': 'no-store' } };

/** One GET that leaves no trace on the device. Resolves for any status, with `data` as text. Rejects past the size limit. */
export async function download({ signal, ...config }) {
  const tooLarge = new AbortController();
  const reply = await axios({
    ...config,
    ...platformOptions(config.headers),
    signal: AbortSignal.any([signal, tooLarge.signal].filter(Boolean)),
    responseType: 'text',
    validateStatus: null,
    withCredentials: false, // React Native would otherwise keep and send the services' cookies.
    maxContentLength: MAX_REPLY_BYTES,
    // Phones use XMLHttpRequest, which has no limit of its own.
    onDownloadProgress: ({ loaded, total = 0 }) => Math.max(loaded, total) > MAX_REPLY_BYTES && tooLarge.abort(),
  });
  // Progress is reported only a few times a second.
  if (reply.data?.length > MAX_REPLY_BYTES) throw new RangeError('The reply is too large.');
  return reply;
}
