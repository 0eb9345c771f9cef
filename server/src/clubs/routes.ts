import { inviteLink } from '@rollbook/core/sync/invite-link';
import { acceptInviteRequest, inviteRequest, newClubRequest } from '@rollbook/core/sync/requests';
import type { Invite } from '@rollbook/core/sync/wire';
import { id } from '@rollbook/core/tables/fields';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { requireUser } from '../auth/users';
import type { Context } from '../context';
import { readFields } from '../http/bodies';
import { admitNewClub } from '../limits/new-clubs';
import { createClub, deleteClub, listClubs } from './clubs';
import { acceptInvite, createInvite, listInvites, withdrawInvite } from './invites';
import { handOver, removeMember } from './members';

const clubPath = object({ clubId: id() });
const invitePath = object({ clubId: id(), inviteId: id() });
const handOverRequest = object({ userId: id() });
const memberPath = object({ clubId: id(), userId: id() });

export function clubRoutes(app: FastifyInstance, context: Context, publicUrl: string): void {
  app.post('/clubs', async (request) => {
    const club = readFields(newClubRequest, request.body);
    const owner = await requireUser(context.db, request.userId);
    await admitNewClub(context, request, owner, club.id);
    await createClub(context, owner, club);
    return { id: club.id };
  });

  app.get('/clubs', async (request) => ({ clubs: await listClubs(context, request.userId) }));

  app.delete('/clubs/:clubId', async (request, reply) => {
    await deleteClub(context, request.userId, readFields(clubPath, request.params).clubId);
    return reply.code(204).send();
  });

  app.delete('/clubs/:clubId/members/:userId', async (request, reply) => {
    const { clubId, userId } = readFields(memberPath, request.params);
    await removeMember(context, request.userId, clubId, userId);
    return reply.code(204).send();
  });

  app.post('/clubs/:clubId/owner', async (request, reply) => {
    const { clubId } = readFields(clubPath, request.params);
    await handOver(context, request.userId, clubId, readFields(handOverRequest, request.body).userId);
    return reply.code(204).send();
  });

  app.get('/clubs/:clubId/invites', async (request) => ({
    invites: await listInvites(context, request.userId, readFields(clubPath, request.params).clubId),
  }));

  app.delete('/clubs/:clubId/invites/:inviteId', async (request, reply) => {
    const { clubId, inviteId } = readFields(invitePath, request.params);
    await withdrawInvite(context, request.userId, clubId, inviteId);
    return reply.code(204).send();
  });

  app.post('/invites', async (request): Promise<Invite> => {
    const invite = await createInvite(context, request.userId, readFields(inviteRequest, request.body).clubId);
    return { ...invite, link: inviteLink(publicUrl, invite.code) };
  });

  app.post<{ Params: { code: string } }>('/invites/:code/accept', async (request) => {
    const details = readFields(acceptInviteRequest, request.body);
    const user = await requireUser(context.db, request.userId);
    return { clubId: await acceptInvite(context, user, request.params.code, details) };
  });
}
