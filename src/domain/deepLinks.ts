const DEEP_LINK_TARGETS = ['flight', 'journey', 'booking'] as const;
const DEEP_LINK_PATTERN = /^godwit:\/\/(\w+)\/([\w-]+)\/?(?:[?#].*)?$/;

export interface DeepLink {
  target: (typeof DEEP_LINK_TARGETS)[number];
  /** A booking id for `booking`, otherwise a flight id. */
  id: string;
}

export function createDeepLinkUrl(target: DeepLink['target'], id: string): string {
  return `godwit://${target}/${id}`;
}

export function parseDeepLink(url: string): DeepLink | null {
  const [, host, id] = DEEP_LINK_PATTERN.exec(url) ?? [];
  const target = DEEP_LINK_TARGETS.find(candidate => candidate === host);
  return target && id ? { target, id } : null;
}
