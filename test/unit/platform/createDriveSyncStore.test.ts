import {
  createEnvelope,
  createEnvelopes,
  pullAll,
} from '../../support/sync/cloudRecords';
import { createErrorResponse } from '../../support/sync/MockDriveServer';
import { startMockDrive } from '../../support/sync/startMockDrive';

describe('authorization', () => {
  it('is interactive in requestAccess', async () => {
    const { store, auth } = await startMockDrive();
    await store.requestAccess();
    expect(auth.interactiveRequestCount).toBe(1);
  });

  it('is never interactive during a sync', async () => {
    const { store, auth, server } = await startMockDrive();
    await store.getAccountId();
    server.expiredTokens.add('token1');
    await pullAll(store);
    await store.push([createEnvelope()]);
    expect(auth.interactiveRequestCount).toBe(0);
  });

  it('replaces a token that gets HTTP 401', async () => {
    const { store, server } = await startMockDrive();
    server.expiredTokens.add('token1');
    expect(await store.getAccountId()).toBe('user1');
  });

  it('retries HTTP 401 only once', async () => {
    const { store, server } = await startMockDrive();
    server.expiredTokens.add('token1').add('token2');
    await expect(store.getAccountId()).rejects.toMatchObject({
      code: 'consentRequired',
    });
    expect(server.requestMethods).toHaveLength(2);
  });

  it.each([
    ['unavailable', 'unavailable'],
    ['consentRequired', 'consentRequired'],
    ['offline', 'offline'],
    ['EUNSPECIFIED', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    const { store, auth } = await startMockDrive();
    auth.rejectionCode = nativeCode;
    await expect(store.requestAccess()).rejects.toMatchObject({ code });
  });
});

describe('an error response', () => {
  it.each([
    [403, 'userRateLimitExceeded', 'rateLimited'],
    [403, 'rateLimitExceeded', 'rateLimited'],
    [403, 'storageQuotaExceeded', 'quotaExceeded'],
    [403, 'insufficientPermissions', 'consentRequired'],
    [403, 'domainPolicy', 'unavailable'],
    [403, 'accessNotConfigured', 'failed'],
    [429, 'rateLimitExceeded', 'rateLimited'],
    [503, 'backendError', 'rateLimited'],
  ])('with HTTP %i and reason %s is %s', async (status, reason, code) => {
    const { store, server } = await startMockDrive();
    server.intercept = () => createErrorResponse(status, reason);
    await expect(store.pull(null)).rejects.toMatchObject({ code });
  });

  it('doubles the backoff on each consecutive rate limit', async () => {
    const { store, server } = await startMockDrive();
    server.intercept = () => createErrorResponse(429, 'rateLimitExceeded');
    for (const minimumMs of [5000, 10_000, 20_000]) {
      const { retryAfterMs } = await store.pull(null).catch(error => error);
      expect(retryAfterMs).toBeGreaterThanOrEqual(minimumMs);
      expect(retryAfterMs).toBeLessThanOrEqual(2 * minimumMs);
    }
  });

  it('with HTTP 200 and an HTML body is not read as an empty folder', async () => {
    const { store, server } = await startMockDrive();
    server.intercept = () => ({ status: 200, body: '<html>Log in</html>' });
    await expect(store.pull(null)).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('a pull', () => {
  it('reads files that share a name, across list pages', async () => {
    const { store, server } = await startMockDrive();
    const records = createEnvelopes(3 * server.listPageSize + 1);
    records.forEach(record =>
      server.addFile('records.jsonl', JSON.stringify(record)),
    );
    expect((await pullAll(store)).records).toEqual(records);
  });

  it('keeps its cursor valid when two devices each create a marker', async () => {
    const { store, createStore, server } = await startMockDrive();
    const pages = await Promise.all([
      store.pull(null),
      createStore().pull(null),
    ]);
    expect(server.files.size).toBe(2);
    await store.push([createEnvelope()]);
    for (const { cursor } of pages) {
      expect((await pullAll(store, cursor)).records).toEqual([
        createEnvelope(),
      ]);
    }
  });

  it('reads the intact lines of a truncated file', async () => {
    const { store, server } = await startMockDrive();
    server.addFile(
      'records.jsonl',
      `${JSON.stringify(createEnvelope())}\n{"key":"log_b","upd`,
    );
    expect((await pullAll(store)).records).toEqual([createEnvelope()]);
  });

  it('makes one request when nothing is new', async () => {
    const { store, server } = await startMockDrive();
    await store.push([createEnvelope()]);
    const { cursor } = await pullAll(store);
    server.requestMethods.length = 0;
    await pullAll(store, cursor);
    expect(server.requestMethods).toEqual(['GET']);
  });
});
