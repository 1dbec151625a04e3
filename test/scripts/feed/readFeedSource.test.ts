/** @jest-environment node */
import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { MAX_ZIP_BYTES } from '../../../scripts/feed/feedLimits';
import { readFeedSource } from '../../../scripts/feed/readFeedSource';

const DOWNLOAD_SCRIPT = `require('./scripts/feed/readFeedSource.ts')
  .readFeedSource(process.argv[1])
  .then(String, (error) => error.message)
  .then(console.log)`;

/** Runs in a child process, because the Expo preset replaces Node's `fetch`. Returns the body or the error. */
async function downloadText(url) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    '-e',
    DOWNLOAD_SCRIPT,
    url,
  ]);
  return stdout.trim();
}

describe('a URL', () => {
  let server;

  async function startServer(handleRequest) {
    server = createServer(handleRequest);
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    return `http://127.0.0.1:${server.address().port}/feed.zip`;
  }

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  it('is downloaded through a redirect', async () => {
    const url = await startServer((request, response) => {
      if (request.url === '/feed.zip') response.writeHead(302, { location: '/latest.zip' });
      response.end(request.url);
    });
    expect(await downloadText(url)).toBe('/latest.zip');
  });

  it('reports the HTTP status of a refusal', async () => {
    const url = await startServer((_, response) => response.writeHead(404).end());
    expect(await downloadText(url)).toBe(`Cannot download ${url}: HTTP 404 Not Found`);
  });

  it('reports a connection that closes during the download', async () => {
    const url = await startServer((_, response) => {
      response.writeHead(200, { 'content-length': 1000 }).write('PK', () => response.destroy());
    });
    expect(await downloadText(url)).toMatch(/^Cannot download .*closed/);
  });

  it('refuses an oversized download by its Content-Length', async () => {
    const url = await startServer((_, response) => {
      response.writeHead(200, { 'content-length': MAX_ZIP_BYTES + 1 }).write('PK');
    });
    expect(await downloadText(url)).toContain('exceeds the size limit of 100 MB');
  });
});

describe('a path', () => {
  it('reports a missing file', async () => {
    await expect(readFeedSource('missing.zip')).rejects.toThrow(/^Cannot read missing.zip: .*no such file/);
  });

  it('reports a directory', async () => {
    await expect(readFeedSource(__dirname)).rejects.toThrow('expected a GTFS zip file');
  });
});
