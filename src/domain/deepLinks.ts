export interface DeepLink {
  target: 'flight' | 'journey';
  flightId: string;
}

const DEEP_LINK_PATTERN = /^godwit:\/\/(flight|journey)\/([\w-]+)\/?(?:[?#].*)?$/;

export function createDeepLinkUrl(target: DeepLink['target'], flightId: string): string {
  return `godwit://${target}/${flightId}`;
}

export function parseDeepLink(url: string): DeepLink | null {
  const [, target, flightId] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (!flightId) return null;
  return { target: target === 'journey' ? 'journey' : 'flight', flightId };
}
