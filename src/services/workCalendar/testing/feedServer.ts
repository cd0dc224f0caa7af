import {createServer} from 'node:http';

/** A calendar server on loopback. Set `answer` to change what it does. */
export async function startFeedServer() {
  const server = createServer((request, response) => {
    feed.requests.push(request);
    feed.answer(response);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const feed = {
    address: `http://127.0.0.1:${server.address().port}/secret-key/basic.ics`,
    requests: [],
    answer: response => response.writeHead(404).end(),
    serve(text) {
      feed.answer = response => response.end(text);
    },
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
  return feed;
}
