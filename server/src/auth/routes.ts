import { namedDeviceRequest } from '@rollbook/core/sync/devices';
import { codeRequest, languageRequest, verifyRequest } from '@rollbook/core/sync/requests';
import { Refusal } from '@rollbook/core/sync/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { readFields } from '../http/bodies';
import { limitSignIn, noteSignIn } from '../limits/sign-in-limits';
import { PUBLIC } from './authenticate';
import { letterLanguage } from './letters';
import type { SendCode } from './mail';
import { issueCode, redeemCode } from './sign-in-codes';
import { endSignIn, renewSignIn, startSignIn } from './sign-ins';
import { readTokenToRenew, type SignIn } from './tokens';
import { userWith } from './users';

export function authRoutes(app: FastifyInstance, context: Context, sendCode: SendCode): void {
  // A device that was offline for a while holds only an expired token.
  const signInOf = (request: FastifyRequest): SignIn => readTokenToRenew(context, request.headers.authorization);

  app.post('/auth/code', PUBLIC, async (request, reply) => {
    const user = userWith(readFields(codeRequest, request.body).email);
    const language = letterLanguage(
      readFields(languageRequest, request.body).language,
      request.headers['accept-language'],
    );
    await limitSignIn(context, 'ask', user.id, request.ip);
    await sendCode(user.email, await issueCode(context, user.id), language);
    return reply.code(204).send();
  });

  app.post('/auth/verify', PUBLIC, async (request) => {
    const { email, code } = readFields(verifyRequest, request.body);
    const { deviceName } = readFields(namedDeviceRequest, request.body);
    const user = userWith(email);
    await limitSignIn(context, 'try', user.id, request.ip);
    if (!(await redeemCode(context, user.id, code))) {
      throw new Refusal('unauthorized', 'That code is wrong or no longer works. Check it, or ask for a new one.');
    }
    await noteSignIn(context, user.id, request.ip);
    return startSignIn(context, user, deviceName);
  });

  app.post('/auth/renew', PUBLIC, async (request) => renewSignIn(context, signInOf(request)));

  app.post('/auth/sign-out', PUBLIC, async (request, reply) => {
    await endSignIn(context, signInOf(request));
    return reply.code(204).send();
  });
}
