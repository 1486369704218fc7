import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createLiveUpdates, REFUSAL_RETRY_DELAY_MS } from './liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectSocket(getAccessToken = async () => 'token') {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  const openSocket = (io as jest.Mock).mockReturnValue(socket);
  const onChange = jest.fn();
  const disconnect = createLiveUpdates('https://api.sekimap.test').connect({
    getAccessToken,
    onChange,
  });
  return { socket, onChange, disconnect, options: openSocket.mock.lastCall[1] };
}

test('only the WebSocket transport is used', () => {
  expect(connectSocket().options.transports).toEqual(['websocket']);
});

test('each handshake sends the current token', async () => {
  const { options } = connectSocket(
    jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second'),
  );

  const handshakes = [await new Promise(options.auth), await new Promise(options.auth)];

  expect(handshakes).toEqual([{ token: 'first' }, { token: 'second' }]);
});

test.each(['changed', 'connect'])('the event %s prompts a pull', (event) => {
  const { socket, onChange } = connectSocket();

  socket.emit(event);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a refused connection is tried again', () => {
  const { socket } = connectSocket();
  socket.active = false;

  socket.emit('connect_error');
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('disconnecting cancels the retry', () => {
  const { socket, disconnect } = connectSocket();
  socket.active = false;
  socket.emit('connect_error');

  disconnect();
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});
