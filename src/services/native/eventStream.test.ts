import { createEventStream } from './eventStream';

const HEARTBEAT = 'event: heartbeat\ndata: {}\n\n';

let requests;

/** Runs the real react-native-sse, which reads a stream from a growing `responseText`. */
class FakeXmlHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  responseText = '';
  abort = jest.fn();

  open() {}
  setRequestHeader() {}

  send() {
    requests.push(this);
  }

  receive(text, { status = 200, readyState = FakeXmlHttpRequest.LOADING } = {}) {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange();
  }
}

function openStream() {
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onDisconnect: jest.fn() };
  const close = createEventStream('https://api.godwit.test').open(handlers);
  jest.advanceTimersByTime(0);
  return { ...handlers, close };
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
});

afterEach(() => jest.clearAllTimers());

it('reports an event that arrives in two chunks', () => {
  const { onEvent } = openStream();

  requests[0].receive(`${HEARTBEAT}event: screening\ndata: {"wait`);
  requests[0].receive('Min":20}\n\n');

  expect(onEvent.mock.calls).toEqual([['screening', '{"waitMin":20}']]);
});

it('leaves the retry after an error status to the caller', () => {
  const { onDisconnect } = openStream();

  requests[0].receive('', { status: 503, readyState: FakeXmlHttpRequest.DONE });
  jest.advanceTimersByTime(120_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(requests).toHaveLength(1);
});

it('reports a new connection after the server ends the stream', () => {
  const { onOpen } = openStream();

  requests[0].receive(HEARTBEAT, { readyState: FakeXmlHttpRequest.DONE });
  jest.advanceTimersByTime(5_000);
  requests[1].receive(HEARTBEAT);

  expect(onOpen).toHaveBeenCalledTimes(2);
});

it('disconnects after 60 seconds without a heartbeat', () => {
  const { onDisconnect } = openStream();
  requests[0].receive(HEARTBEAT);

  jest.advanceTimersByTime(60_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('stays connected while heartbeats arrive', () => {
  const { onDisconnect } = openStream();

  jest.advanceTimersByTime(50_000);
  requests[0].receive(HEARTBEAT);
  jest.advanceTimersByTime(50_000);

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('aborts the request on close without reporting a disconnect', () => {
  const { close, onDisconnect } = openStream();

  close();
  jest.advanceTimersByTime(120_000);

  expect(requests[0].abort).toHaveBeenCalled();
  expect(onDisconnect).not.toHaveBeenCalled();
});
