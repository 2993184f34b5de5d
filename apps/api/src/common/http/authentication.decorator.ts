import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth, ApiSecurity } from '@nestjs/swagger';

export type AuthenticationMode = 'public' | 'optional' | 'required';

/** The metadata key that the session guard reads. */
export const AuthenticationMetadata = Reflector.createDecorator<AuthenticationMode>();

/** Declares whether a route, or each route of a controller, needs a session. */
export function Authentication(mode: AuthenticationMode) {
  const securityDecorators = {
    public: [],
    optional: [ApiBearerAuth(), ApiSecurity({})],
    required: [ApiBearerAuth()],
  };
  return applyDecorators(AuthenticationMetadata(mode), ...securityDecorators[mode]);
}
