export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<SessionTokens | null>;
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}
