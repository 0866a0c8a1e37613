export interface Credentials {
  userId: string | null;
  /** Null with a `userId` after a 401: the account's queue is kept until the next sign-in. */
  token: string | null;
  /** Tokens of offline sign-outs that the server has yet to revoke. */
  unrevokedTokens: string[];
}

export const EMPTY_CREDENTIALS: Credentials = { userId: null, token: null, unrevokedTokens: [] };

export interface CredentialStorage {
  read(): Promise<Credentials>;
  write(credentials: Credentials): Promise<void>;
}
