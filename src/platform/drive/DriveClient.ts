import * as v from 'valibot';
import { MS_PER_MINUTE } from '../../engine/timeUnits';
import { SyncError } from '../../services/SyncStore';
import type { Spec as DriveAuth } from '../specs/NativeDriveAuthAndroid';
import {
  createResponseError,
  HTTP_NOT_FOUND,
  HTTP_UNAUTHORIZED,
  throwAuthError,
  type DriveResponse,
} from './driveErrors';

/** React Native's `fetch` has no timeout on Android, and a stalled request would block sync. */
const REQUEST_TIMEOUT_MS = MS_PER_MINUTE;
const MAX_LIST_PAGE_SIZE = '1000';
const APP_DATA_FOLDER = 'appDataFolder';
const MULTIPART_BOUNDARY = 'bide-boundary';

const aboutSchema = v.object({ user: v.object({ permissionId: v.string() }) });
const createdFileSchema = v.object({ id: v.string() });

const fileSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Drive encodes 64-bit integers as strings. */
  size: v.pipe(v.optional(v.string(), '0'), v.transform(Number)),
});

const fileListSchema = v.object({
  files: v.array(fileSchema),
  nextPageToken: v.optional(v.string()),
});

export type DriveFile = v.InferOutput<typeof fileSchema>;

interface DriveRequest {
  readonly path: string;
  readonly method?: 'POST' | 'DELETE';
  readonly headers?: Record<string, string>;
  readonly body?: string;
  readonly allowsNotFound?: boolean;
}

/** The app data folder of Drive API v3. Every method rejects with `SyncError`. */
export class DriveClient {
  private readonly auth: DriveAuth;
  private readonly baseUrl: string;
  private accessToken: string | null = null;
  private failureCount = 0;

  constructor(auth: DriveAuth, baseUrl: string) {
    this.auth = auth;
    this.baseUrl = baseUrl;
  }

  async refreshAccessToken({ isInteractive = false } = {}): Promise<string> {
    this.accessToken = await this.auth
      .getAccessToken(isInteractive)
      .catch(throwAuthError);
    return this.accessToken;
  }

  async getAccountId(): Promise<string> {
    const path = '/drive/v3/about?fields=user(permissionId)';
    const { user } = await this.requestJson(aboutSchema, { path });
    return user.permissionId;
  }

  async listFiles(): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const query = new URLSearchParams({
        spaces: APP_DATA_FOLDER,
        fields: 'nextPageToken,files(id,name,size)',
        pageSize: MAX_LIST_PAGE_SIZE,
        ...(pageToken && { pageToken }),
      });
      const path = `/drive/v3/files?${query}`;
      const page = await this.requestJson(fileListSchema, { path });
      files.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  /** Returns null if the file no longer exists. */
  async downloadFile(fileId: string): Promise<string | null> {
    const { ok, text } = await this.sendRequest({
      path: `/drive/v3/files/${fileId}?alt=media`,
      allowsNotFound: true,
    });
    return ok ? text : null;
  }

  /** Returns the id of the new file. `name` need not be unique. */
  async createFile(name: string, text: string): Promise<string> {
    const { id } = await this.requestJson(createdFileSchema, {
      path: '/upload/drive/v3/files?uploadType=multipart&fields=id',
      method: 'POST',
      headers: {
        'Content-Type': `multipart/related; boundary=${MULTIPART_BOUNDARY}`,
      },
      body: [
        `--${MULTIPART_BOUNDARY}`,
        'Content-Type: application/json; charset=UTF-8',
        '',
        JSON.stringify({ name, parents: [APP_DATA_FOLDER] }),
        `--${MULTIPART_BOUNDARY}`,
        'Content-Type: text/plain; charset=UTF-8',
        '',
        text,
        `--${MULTIPART_BOUNDARY}--`,
      ].join('\r\n'),
    });
    return id;
  }

  /** Idempotent. */
  async deleteFile(fileId: string): Promise<void> {
    await this.sendRequest({
      path: `/drive/v3/files/${fileId}`,
      method: 'DELETE',
      allowsNotFound: true,
    });
  }

  private async requestJson<Output>(
    schema: v.GenericSchema<unknown, Output>,
    request: DriveRequest,
  ): Promise<Output> {
    const { text } = await this.sendRequest(request);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    if (!result.success) {
      throw new SyncError(
        'failed',
        `Malformed response for path=${request.path}`,
      );
    }
    return result.output;
  }

  private async sendRequest(request: DriveRequest): Promise<DriveResponse> {
    const accessToken = this.accessToken ?? (await this.refreshAccessToken());
    let response = await this.fetchResponse(request, accessToken);
    if (response.status === HTTP_UNAUTHORIZED) {
      await this.auth.clearAccessToken(accessToken).catch(throwAuthError);
      response = await this.fetchResponse(
        request,
        await this.refreshAccessToken(),
      );
    }
    const isNotFound = response.status === HTTP_NOT_FOUND;
    if (!response.ok && !(isNotFound && request.allowsNotFound)) {
      throw createResponseError(response, this.failureCount++);
    }
    this.failureCount = 0;
    return response;
  }

  private async fetchResponse(
    { path, method, headers, body }: DriveRequest,
    accessToken: string,
  ): Promise<DriveResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(this.baseUrl + path, {
        method,
        headers: { ...headers, Authorization: `Bearer ${accessToken}` },
        body,
        signal: controller.signal,
      });
      return {
        ok: response.ok,
        status: response.status,
        retryAfter: response.headers.get('Retry-After'),
        text: await response.text(),
      };
    } catch (error) {
      throw new SyncError('offline', String(error));
    } finally {
      clearTimeout(timer);
    }
  }
}
