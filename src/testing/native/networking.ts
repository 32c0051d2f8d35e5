import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import EventEmitter from 'react-native/Libraries/vendor/emitter/EventEmitter';
import { network } from './netInfo';

const events = new EventEmitter();
const open = new Map<number, AbortController>();
let requests = 0;

/** Only what React Native can hand to the phone: text, or bytes as base64. */
function bodyOf(data: unknown) {
  const { string, base64 } = convertRequestBody(data) ?? {};
  return base64 === undefined ? string : Buffer.from(base64, 'base64');
}

async function send(id: number, url: string, request: RequestInit) {
  try {
    if (!network.isConnected) throw new Error('The Internet connection appears to be offline.');
    const reply = await fetch(url, request);
    const text = await reply.text();
    const headers = Object.fromEntries(reply.headers);
    events.emit('didReceiveNetworkResponse', [id, reply.status, headers, url]);
    events.emit('didReceiveNetworkData', [id, text]);
    events.emit('didCompleteNetworkResponse', [id, '', false]);
  } catch (failure) {
    events.emit('didCompleteNetworkResponse', [id, String(failure), false]);
  }
  open.delete(id);
}

/** The layer under React Native's own XMLHttpRequest, which axios uses on phones. */
export default {
  addListener: events.addListener.bind(events),
  abortRequest: (id: number) => open.get(id)?.abort(),
  sendRequest(
    method: string,
    _name: string,
    url: string,
    headers: Record<string, string>,
    data: unknown,
    _responseType: string,
    _incremental: boolean,
    _timeout: number,
    onCreated: (id: number) => void,
  ) {
    const id = (requests += 1);
    const abort = new AbortController();
    open.set(id, abort);
    onCreated(id);
    const request = { method, headers, body: bodyOf(data), signal: abort.signal };
    setImmediate(() => void send(id, url, request));
  },
};
