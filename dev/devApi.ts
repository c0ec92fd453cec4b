import { useEffect, useState } from 'react';
import { apiBaseUrl } from './previewSettings';

const POLL_INTERVAL_MS = 1500;

export async function callDevRoute<Result>(method: string, path: string, body?: object): Promise<Result> {
  const response = await fetch(apiBaseUrl + path, { method, body: body && JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Polls a /dev route. The result is undefined while the server does not answer. */
export function useDevRoute<Result>(path: string): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const loadResult = () => callDevRoute<Result>('GET', path).then(setResult, () => setResult(undefined));
    void loadResult();
    const interval = setInterval(loadResult, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [path]);
  return result;
}
