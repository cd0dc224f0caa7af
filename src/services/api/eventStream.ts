import {streamEventSchema, type StreamEvent} from '../../model/api/notices';

interface StreamRequest {
  url: string;
  token: string;
  onText(text: string): void;
  onEnd(): void;
}

/** Opens a streaming GET, and gives a function that closes it silently. */
export type OpenStream = (request: StreamRequest) => () => void;

/** React Native's fetch cannot stream, but its XMLHttpRequest can. */
export const openXhrStream: OpenStream = ({url, token, onText, onEnd}) => {
  const request = new XMLHttpRequest();
  let read = 0;
  request.open('GET', url);
  request.setRequestHeader('Authorization', `Bearer ${token}`);
  request.onprogress = () => {
    const text = request.responseText.slice(read);
    read += text.length;
    onText(text);
  };
  request.onloadend = onEnd;
  request.send();
  return () => {
    request.onprogress = null;
    request.onloadend = null;
    request.abort();
  };
};

const PREFIX = 'data: ';

function parseEvent(line: string): StreamEvent | undefined {
  try {
    return streamEventSchema.parse(JSON.parse(line.slice(PREFIX.length)));
  } catch {
    // An event that a newer server sends and this app does not know.
    return undefined;
  }
}

/** Gives a function that takes a stream's text in pieces cut anywhere. */
export function createEventReader() {
  let rest = '';
  return (text: string): StreamEvent[] => {
    const lines = (rest + text).split('\n');
    rest = lines.pop() ?? '';
    return lines
      .filter(line => line.startsWith(PREFIX))
      .flatMap(line => parseEvent(line) ?? []);
  };
}
