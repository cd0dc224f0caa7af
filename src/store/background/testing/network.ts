import {request} from 'node:http';

/**
 * React Native's networking module, after RCTNetworking.mm. It answers the
 * addresses in `downloads` itself, with bytes. Every other one leads to the
 * test's own server, and to nowhere without one.
 */
export function createNetwork(phone) {
  const network = {server: null, hangs: false, paths: [], downloads: new Map()};
  const running = new Map();
  let count = 0;

  function sendRequest(
    {method, url, data, headers, incrementalUpdates},
    began,
  ) {
    const id = ++count;
    const tell = (event, ...args) =>
      running.has(id) && phone.emit(event, [id, ...args]);
    const end = (error?) => {
      tell('didCompleteNetworkResponse', error?.message ?? '', false);
      running.delete(id);
    };
    const path = url.replace(/^\w+:\/\/[^/]+/, '');
    network.paths.push(path);
    running.set(id, null);
    began(id);
    if (network.hangs) {
      return;
    }
    if (network.downloads.has(url)) {
      setImmediate(() => {
        tell('didReceiveNetworkResponse', 200, {}, url);
        tell(
          'didReceiveNetworkData',
          Buffer.from(network.downloads.get(url)).toString('base64'),
        );
        end();
      });
      return;
    }
    if (!network.server) {
      setImmediate(end, new Error('The Internet connection is offline.'));
      return;
    }

    const options = {method, headers, agent: false};
    const sent = request(network.server + path, options, response => {
      let text = '';
      tell(
        'didReceiveNetworkResponse',
        response.statusCode,
        response.headers,
        url,
      );
      response.setEncoding('utf8');
      response.on('data', piece => {
        text += piece;
        if (incrementalUpdates) {
          tell('didReceiveNetworkIncrementalData', piece, text.length, -1);
        }
      });
      response.on('end', () => {
        if (!incrementalUpdates) {
          tell('didReceiveNetworkData', text);
        }
        end();
      });
    });
    running.set(id, sent);
    sent.on('error', end).end(data?.string);
  }

  function abortRequest(id) {
    const sent = running.get(id);
    running.delete(id);
    sent?.destroy();
  }

  return Object.assign(network, {
    nativeModule: {sendRequest, abortRequest},
    dropAll: () => [...running.keys()].forEach(abortRequest),
  });
}
