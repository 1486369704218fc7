import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/entities';

import { FakeError, type FakeState, type Schemas } from './state';

interface Token {
  type: 'access' | 'refresh';
  session: { userId: string; isRevoked: boolean };
  isExpired: boolean;
}

export class FakeSessions {
  /** Passwords by user id. */
  readonly passwords = new Map<string, string>();
  private readonly tokens = new Map<string, Token>();

  constructor(private readonly state: FakeState) {}

  logIn({ email, password }: Schemas['LoginRequest']): Schemas['LoginResponse'] {
    const address = email.trim().toLowerCase();
    const user = [...this.state.users.values()].find(
      (item) => item.isActive && item.email === address,
    );
    if (!user || this.passwords.get(user.id) !== password)
      throw new FakeError(401, 'invalid_credentials');
    return { ...this.issueTokens({ userId: user.id, isRevoked: false }), user };
  }

  refresh(bearer: string): Schemas['TokenPair'] {
    return this.issueTokens(this.verify(bearer, 'refresh').token.session);
  }

  logOut(bearer: string): void {
    this.verify(bearer).token.session.isRevoked = true;
  }

  authenticate(bearer: string): User {
    return this.verify(bearer, 'access').user;
  }

  expireTokens(type: Token['type']): void {
    for (const token of this.tokens.values()) token.isExpired ||= token.type === type;
  }

  private issueTokens(session: Token['session']): Schemas['TokenPair'] {
    const pair = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.tokens.set(pair.accessToken, { type: 'access', session, isExpired: false });
    this.tokens.set(pair.refreshToken, { type: 'refresh', session, isExpired: false });
    return pair;
  }

  private verify(bearer: string, type?: Token['type']): { token: Token; user: User } {
    const token = this.tokens.get(bearer);
    const user = token && this.state.users.get(token.session.userId);
    if (token?.isExpired) throw new FakeError(401, 'token_expired');
    if (!token || !user?.isActive || token.session.isRevoked || (type && type !== token.type)) {
      throw new FakeError(401, 'unauthenticated');
    }
    return { token, user };
  }
}
