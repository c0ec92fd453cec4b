/** Resolves a path such as `/media/1.mp4` against `baseUrl`. An absolute URL is returned unchanged. */
export function resolveUrl(url: string, baseUrl: string): string {
  return url.startsWith('/') ? baseUrl.replace(/\/$/, '') + url : url;
}
