import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

interface MockResponse {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

function createJsonResponse(value: object, status = 200): MockResponse {
  return { status, body: JSON.stringify(value) };
}

export function createErrorResponse(status: number, reason: string) {
  return createJsonResponse(
    { error: { code: status, errors: [{ reason }] } },
    status,
  );
}

/** One account's app data folder in Drive API v3, served over HTTP on loopback. */
export class MockDriveServer {
  readonly files = new Map<string, { name: string; text: string }>();
  readonly expiredTokens = new Set<string>();
  /** The method of every request. */
  readonly requestMethods: string[] = [];
  /** Drive may return fewer files than `pageSize` asks for. */
  listPageSize = 3;
  /** Runs before each request. A returned response replaces the real one. */
  intercept: (
    method: string,
    url: URL,
  ) => Promise<MockResponse | void> | MockResponse | void = () => {};

  private createdFileCount = 0;
  private readonly server = createServer(async (request, response) => {
    const { status, headers, body } = await this.handleRequest(request);
    response.writeHead(status, headers).end(body);
  });

  /** Returns the base URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** From now on, closes each connection without a response. */
  dropConnections() {
    this.intercept = () => this.server.closeAllConnections();
  }

  addFile(name: string, text: string) {
    const id = `file${++this.createdFileCount}`;
    this.files.set(id, { name, text });
    return id;
  }

  getAllText() {
    return [...this.files.values()].map(file => file.text).join('\n');
  }

  private async handleRequest(request: IncomingMessage): Promise<MockResponse> {
    const method = request.method!;
    const url = new URL(request.url!, `http://${request.headers.host}`);
    const body = await readText(request);
    this.requestMethods.push(method);
    const intercepted = await this.intercept(method, url);
    if (intercepted) {
      return intercepted;
    }
    const token = request.headers.authorization?.match(/^Bearer (.+)/)?.[1];
    if (token === undefined || this.expiredTokens.has(token)) {
      return createErrorResponse(401, 'authError');
    }
    switch (`${method} ${url.pathname}`) {
      case 'GET /drive/v3/about':
        return url.searchParams.has('fields')
          ? createJsonResponse({ user: { permissionId: 'user1' } })
          : createErrorResponse(400, 'required');
      case 'GET /drive/v3/files':
        return this.listFiles(url.searchParams);
      case 'POST /upload/drive/v3/files':
        return this.uploadFile(request.headers['content-type']!, body);
      default:
        return this.accessFile(method, url);
    }
  }

  private listFiles(query: URLSearchParams) {
    const files =
      query.get('spaces') === 'appDataFolder' ? [...this.files] : [];
    const start = Number(query.get('pageToken'));
    const end = start + this.listPageSize;
    const hasNextPage =
      end < files.length && query.get('fields')?.includes('nextPageToken');
    return createJsonResponse({
      files: files.slice(start, end).map(([id, { name, text }]) => ({
        id,
        name,
        size: String(Buffer.byteLength(text)),
      })),
      nextPageToken: hasNextPage ? String(end) : undefined,
    });
  }

  private uploadFile(contentType: string, body: string) {
    const boundary = contentType.replace('multipart/related; boundary=', '');
    const [, metadataPart, mediaPart, epilogue] = `\r\n${body}`.split(
      `\r\n--${boundary}`,
    );
    if (epilogue !== '--') {
      return createErrorResponse(400, 'badContent');
    }
    const { name, parents } = JSON.parse(metadataPart.split('\r\n\r\n')[1]);
    return parents?.[0] === 'appDataFolder'
      ? createJsonResponse({
          id: this.addFile(name, mediaPart.split('\r\n\r\n')[1]),
        })
      : createErrorResponse(403, 'insufficientScopes');
  }

  private accessFile(method: string, url: URL): MockResponse {
    const id = url.pathname.replace('/drive/v3/files/', '');
    const file = this.files.get(id);
    if (file === undefined) {
      return createErrorResponse(404, 'notFound');
    }
    if (method === 'DELETE') {
      this.files.delete(id);
      return { status: 204 };
    }
    return url.searchParams.get('alt') === 'media'
      ? { status: 200, body: file.text }
      : createJsonResponse({ id, name: file.name });
  }
}
