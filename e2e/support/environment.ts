export const API_PORT = '8100';
export const PREVIEW_PORT = '8181';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A Tuesday evening in the browser's zone, an hour before the demo history's pill is due. */
export const DEFAULT_NOW = Date.parse('2027-01-12T20:00:00-05:00');
export const DEFAULT_TIME_ZONE = 'America/New_York';

/** The tests use their own database on the server that DATABASE_URL or the PG* variables name. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = '/daypearl_e2e';
  return url.href;
}
