import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/generated/schema';

export type ApiClient = Client<paths>;

export function getApiUrl(): string {
  const apiUrl = process.env.E2E_API_URL;
  if (!apiUrl) throw new Error('E2E_API_URL is unset: run the tests with `npm run test:e2e`');
  return apiUrl;
}

/** Creates a client for arranging and reading data. It throws on any status other than 2xx. */
export function createApiClient(token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: getApiUrl(),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}
