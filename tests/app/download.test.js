// Requests as a phone makes them: axios over React Native's own XMLHttpRequest, with only the network stood in.
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import { download, MAX_REPLY_BYTES } from '../../api/providers/download.js';

jest.mock('axios', () => {
  global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('../../node_modules/axios/dist/browser/axios.cjs');
});

jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const EventEmitter = require('react-native/Libraries/vendor/emitter/EventEmitter').default;
  const sendRequest = jest.fn((...request) => request.find((each) => typeof each === 'function')(1));
  return { __esModule: true, default: Object.assign(new EventEmitter(), { sendRequest, abortRequest: jest.fn() }) };
});

const MEGABYTE = ' '.repeat(1_000_000);

async function startReply() {
  const reply = download({ url: 'http://127.0.0.1/words', headers: { 'User-Agent': 'RhymeSearch' } });
  reply.catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  RCTNetworking.emit('didReceiveNetworkResponse', [1, 200, {}, 'http://127.0.0.1/words']);
  let loaded = 0;
  return {
    reply,
    send: (text) => RCTNetworking.emit('didReceiveNetworkIncrementalData', [1, text, (loaded += text.length), -1]),
    end: () => RCTNetworking.emit('didCompleteNetworkResponse', [1, '', false]),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a request asks the system to keep neither the reply nor cookies', async () => {
  const { reply, send, end } = await startReply();
  ['["rain",', '"pain"]'].forEach(send);
  end();
  await jest.runAllTimersAsync();
  expect((await reply).data).toBe('["rain","pain"]');
  const [, , , headers, , , , , , withCredentials] = RCTNetworking.sendRequest.mock.lastCall;
  expect([headers, withCredentials]).toMatchObject([
    { 'cache-control': 'no-store', 'user-agent': 'RhymeSearch' },
    false,
  ]);
});

test('an endless reply is cut off at the limit', async () => {
  const { reply, send } = await startReply();
  for (let sent = 0; sent <= MAX_REPLY_BYTES; sent += MEGABYTE.length) {
    expect(RCTNetworking.abortRequest).not.toHaveBeenCalled();
    send(MEGABYTE);
    await jest.advanceTimersByTimeAsync(500);
  }
  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(1);
  await expect(reply).rejects.toThrow();
});

test('a reply over the limit that lands all at once is refused', async () => {
  const { reply, send, end } = await startReply();
  Array(5).fill(MEGABYTE).forEach(send);
  end();
  await jest.runAllTimersAsync();
  await expect(reply).rejects.toThrow();
});
