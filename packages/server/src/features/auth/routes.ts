import {
  formatDuration,
  MINUTE_MS,
  requestCodeBodySchema,
  SECOND_MS,
  verifyCodeBodySchema,
  verifyCodeResponseSchema,
} from '@haulfinch/data';

import { HttpError } from '../../http/errors';
import type { RoutePlugin } from '../../http/RoutePlugin';
import type { Mailer } from '../../mail/Mailer';
import { createSession, deleteSession } from './sessions';
import {
  createSignInMail,
  issueSignInCode,
  redeemSignInCode,
} from './signInCodes';
import { createSignInLimiter, type SignInLimits } from './signInLimiter';

export const signInRoutes: RoutePlugin<{
  mailer: Mailer;
  signInLimits?: SignInLimits;
}> = async (server, { database, mailer, signInLimits }) => {
  const limiter = createSignInLimiter(database, signInLimits);
  const pendingSends = new Set<Promise<unknown>>();
  server.addHook('onClose', () => Promise.all(pendingSends));

  server.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestSignInCode',
        summary: 'E-mail a sign-in code',
        security: [],
        description:
          'The response is the same whether or not the address has an account.',
        errors: {
          429: 'Too many codes for this address or client. `Retry-After` is the wait in seconds.',
        },
        body: requestCodeBodySchema,
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      const refusal = await limiter.countRequest(email, request.ip);
      if (refusal) {
        const waitMinutes = Math.ceil(refusal.waitMs / MINUTE_MS);
        const waitS = (waitMinutes * MINUTE_MS) / SECOND_MS;
        reply.header('Retry-After', waitS);
        throw new HttpError(429, {
          code: 'tooManyCodes',
          message: `Too many codes were requested. Try again in ${formatDuration(waitS)}.`,
        });
      }

      const code = await issueSignInCode(database, email);
      // Before the send, whose delay or failure would reveal that the account exists.
      reply.code(204).send();
      if (code) {
        const pendingSend: Promise<unknown> = mailer
          .sendMail(createSignInMail(email, code))
          .catch((error: NodeJS.ErrnoException) => {
            // The error's message can quote the recipient's address.
            request.log.error(
              { errorCode: error.code },
              'Sending a sign-in code over SMTP failed',
            );
          })
          .finally(() => pendingSends.delete(pendingSend));
        pendingSends.add(pendingSend);
      }
      return reply;
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        operationId: 'verifySignInCode',
        summary: 'Exchange a sign-in code for a session token',
        security: [],
        errors: {
          401: 'The code is wrong, used, expired or past its five attempts.',
        },
        body: verifyCodeBodySchema,
        response: { 200: verifyCodeResponseSchema },
      },
    },
    async ({ body }) => {
      const user = await redeemSignInCode(database, body);
      if (!user) {
        throw new HttpError(401, {
          code: 'invalidCode',
          message:
            'That code is wrong or has expired. Check it, or ask for a new one.',
        });
      }
      return { token: await createSession(database, user), user };
    },
  );
};

export const sessionRoutes: RoutePlugin = async (server, { database }) => {
  // Sign-out has no body, but HTTP clients still label it with a content type.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  server.post(
    '/auth/sign-out',
    { schema: { operationId: 'signOut', summary: 'End this session' } },
    async ({ session }, reply) => {
      await deleteSession(database, session);
      return reply.code(204).send();
    },
  );
};
