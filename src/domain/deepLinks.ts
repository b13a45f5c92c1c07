const URL_SCHEME = 'winejournal';

const LINK_TARGETS = ['capture', 'scan'] as const;

export type LinkTarget = (typeof LINK_TARGETS)[number];

export function getLinkUrl(target: LinkTarget): string {
  return `${URL_SCHEME}://${target}`;
}

/** Returns `undefined` for an unknown link. Ignores letter case, extra slashes and a query. */
export function parseLinkUrl(url: string): LinkTarget | undefined {
  const [scheme, host] = url.toLowerCase().split(/[:/?#]+/);
  return scheme === URL_SCHEME ? LINK_TARGETS.find((target) => target === host) : undefined;
}
