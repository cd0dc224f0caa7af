import {writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {scratchFile} from '../../src/services/db/drivers/testing/scratchFile';
import {startTestServer} from '../testing/testServer';

test.each(['/', '/join/token'])(
  'the page at %s runs only its own scripts, and tells no one its address',
  async url => {
    const webDir = dirname(scratchFile());
    writeFileSync(join(webDir, 'index.html'), '<p>Planner</p>');
    const server = await startTestServer({webDir});
    const {body, headers} = await server.app.inject({
      url,
      headers: {accept: 'text/html'},
    });
    await server.close();
    expect(body).toContain('Planner');
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers['referrer-policy']).toBe('no-referrer');
  },
);
