import { createFakeSecureStorage, createFakeServices } from '../../tests/support/fakeServices';
import { createSocketPushService } from './socketPushService';

let sockets;
let events;
let pushService;
let disconnect;

class FakeSocket {
  static OPEN = 1;
  sentMessages = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  receiveEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }

  completeHandshake() {
    this.readyState = FakeSocket.OPEN;
    this.onopen();
    this.receiveEvent({ type: 'ready' });
  }
}

/** Drops the newest socket, and returns the milliseconds until the next one opens. */
function measureReconnectDelay() {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  global.WebSocket = FakeSocket;
  sockets = [];
  events = [];
  pushService = createSocketPushService(
    createFakeServices({ serverUrl: 'https://permits.example.test', secureStorage: createFakeSecureStorage() }),
  );
  pushService.onMessage((event) => events.push(event));
  disconnect = pushService.connect('session-token');
});

afterEach(() => Math.random.mockRestore());

test('sends the token in the first message, and not in the address', () => {
  sockets[0].completeHandshake();

  expect(sockets[0].url).toBe('wss://permits.example.test/ws/events');
  expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'session-token' }]);
});

test("delivers the server's events, without the pongs", () => {
  sockets[0].completeHandshake();

  sockets[0].receiveEvent({ type: 'pong' });
  sockets[0].receiveEvent({ type: 'permit.changed', permitId: 'permit-id' });

  expect(events).toEqual([{ type: 'ready' }, { type: 'permit.changed', permitId: 'permit-id' }]);
});

test('doubles the reconnection delay up to 30 s', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a successful connection', () => {
  measureReconnectDelay();
  measureReconnectDelay();
  sockets.at(-1).completeHandshake();

  expect(measureReconnectDelay()).toBe(1000);
});

test('replaces a socket that does not answer a ping', () => {
  sockets[0].completeHandshake();

  jest.advanceTimersByTime(25_000 + 10_000 + 1000);

  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(sockets).toHaveLength(2);
});

test('checkConnection skips the remaining delay', () => {
  sockets[0].onclose({ code: 1006 });

  pushService.checkConnection();

  expect(sockets).toHaveLength(2);
});

test('reports close code 4401 as unauthorized, and does not reconnect', () => {
  sockets[0].onclose({ code: 4401 });

  jest.advanceTimersByTime(60_000);

  expect([events, sockets.length]).toEqual([[{ type: 'unauthorized' }], 1]);
});

test('disconnecting closes the socket for good', () => {
  disconnect();

  jest.advanceTimersByTime(60_000);
  pushService.checkConnection();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('registers the same installation id every time', async () => {
  const sendToken = jest.fn();

  await pushService.registerToken(sendToken);
  await pushService.registerToken(sendToken);

  expect(sendToken.mock.calls).toEqual([[expect.any(String)], sendToken.mock.calls[0]]);
});
