/* eslint-disable @react-native/no-deep-imports -- its real XHR is under test */
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import {openXhrStream} from './eventStream';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const listeners = new Map();
  return {
    __esModule: true,
    default: {
      sendRequest: jest.fn((...args) => args.find(each => each?.call)(1)),
      abortRequest: jest.fn(),
      addListener: (name, listener) => {
        listeners.set(name, listener);
        return {remove: () => listeners.delete(name)};
      },
      emit: (name, ...args) => listeners.get(name)([1, ...args]),
    },
  };
});

function open() {
  global.XMLHttpRequest = XMLHttpRequest;
  const request = {
    url: 'https://planner.test/s',
    token: 't',
    onText: jest.fn(),
    onEnd: jest.fn(),
  };
  const close = openXhrStream(request);
  RCTNetworking.emit('didReceiveNetworkResponse', 200, {}, request.url);
  return {...request, close};
}

test("React Native's own XMLHttpRequest hands over each piece as it comes", () => {
  const {onText, onEnd} = open();
  const [, , , headers, , , incremental] =
    RCTNetworking.sendRequest.mock.lastCall;
  expect([headers, incremental]).toEqual([{authorization: 'Bearer t'}, true]);
  RCTNetworking.emit('didReceiveNetworkIncrementalData', 'one', 3, -1);
  RCTNetworking.emit('didReceiveNetworkIncrementalData', 'two', 6, -1);
  expect(onText.mock.calls).toEqual([['one'], ['two']]);
  RCTNetworking.emit('didCompleteNetworkResponse', 'Connection lost', false);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('closing ends the request, and is not reported as a loss', () => {
  const {close, onEnd} = open();
  close();
  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(1);
  expect(onEnd).not.toHaveBeenCalled();
});
