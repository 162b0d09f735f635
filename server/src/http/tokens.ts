import { createSigner, createVerifier, TokenError } from 'fast-jwt';

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(key: string, acceptedKeys = [key]) {
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // The session's row decides when it ends, by the server's clock. `exp` only informs the client.
  const verifiers = acceptedKeys.map((accepted) =>
    createVerifier({ key: accepted, algorithms: ['HS256'], ignoreExpiration: true }),
  );

  return {
    issue(session: { id: string; userId: string; expiresAt: Date }): string {
      const exp = Math.floor(session.expiresAt.getTime() / 1000);
      return sign({ sub: session.userId, sid: session.id, exp });
    },

    sessionIdOf(token: string): string | undefined {
      for (const verify of verifiers) {
        try {
          return verify(token).sid;
        } catch (error) {
          if (!(error instanceof TokenError)) throw error;
        }
      }
      return undefined;
    },
  };
}
