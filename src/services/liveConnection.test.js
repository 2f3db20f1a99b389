import {openLiveConnection} from './liveConnection';

const HEARTBEAT_INTERVAL_MS = 20000;

let sockets;
let onSessionEnd;
let connection;

function receiveMessage(message) {
  sockets.at(-1).onmessage({data: JSON.stringify(message)});
}

/** Drops the newest socket and returns the milliseconds until the next one. */
function measureReconnectDelay() {
  const startTime = Date.now();
  sockets.at(-1).onclose({code: 1006});
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  jest.spyOn(global, 'WebSocket').mockImplementation(() => {
    sockets.push({send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  });
  onSessionEnd = jest.fn();
  connection = openLiveConnection({
    url: 'ws://127.0.0.1/ws',
    token: 'token',
    onMessage() {},
    onSessionEnd,
  });
});

afterEach(() => {
  connection.close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is the first message', () => {
  sockets[0].onopen();
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token"}']]);
});

test('the reconnect delay doubles up to 30 s', () => {
  const delays = Array.from({length: 7}, measureReconnectDelay);
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

test('a received message resets the reconnect delay', () => {
  measureReconnectDelay();
  measureReconnectDelay();
  receiveMessage({type: 'ready'});
  expect(measureReconnectDelay()).toBe(1000);
});

test('an answered heartbeat keeps the socket', () => {
  receiveMessage({type: 'ready'});
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  receiveMessage({type: 'pong'});
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + 1000);
  expect(sockets).toHaveLength(1);
});

test('an unanswered heartbeat replaces the socket', () => {
  receiveMessage({type: 'ready'});
  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 1000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('close code 4401 ends the session without reconnecting', () => {
  sockets[0].onclose({code: 4401});
  jest.advanceTimersByTime(60000);
  expect(onSessionEnd).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
