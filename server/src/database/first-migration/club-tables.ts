import type { Knex } from 'knex';

type Columns = Record<string, 'text' | 'integer' | 'bigInteger'>;

const EDIT_STAMPS: Columns = { revivedAt: 'bigInteger', editedAt: 'text' };
const SESSION_DETAILS: Columns = {
  title: 'text',
  kind: 'text',
  location: 'text',
  groupIds: 'text',
  programmeId: 'text',
  taughtBy: 'text',
  notes: 'text',
};

const SYNCED_TABLES: Record<string, { columns: Columns; indexed?: string[] }> = {
  clubs: {
    columns: {
      name: 'text',
      sport: 'text',
      currency: 'text',
      timeZone: 'text',
      weekStart: 'integer',
      ownerId: 'text',
      createdAt: 'bigInteger',
      ...EDIT_STAMPS,
    },
  },
  memberships: { columns: { userId: 'text', role: 'text', displayName: 'text', status: 'text', ...EDIT_STAMPS } },
  programmes: { columns: { name: 'text', order: 'integer', ...EDIT_STAMPS } },
  ranks: {
    columns: {
      programmeId: 'text',
      name: 'text',
      color: 'text',
      secondColor: 'text',
      order: 'integer',
      maxStripes: 'integer',
      retired: 'integer',
      stripeClasses: 'integer',
      stripeMonths: 'integer',
      stripeAge: 'integer',
      beltClasses: 'integer',
      beltMonths: 'integer',
      beltAge: 'integer',
      countsDays: 'integer',
      agesByYear: 'integer',
      ...EDIT_STAMPS,
    },
  },
  groups: { columns: { name: 'text', color: 'text', ...EDIT_STAMPS } },
  feePlans: {
    columns: {
      name: 'text',
      kind: 'text',
      everyMonths: 'integer',
      classes: 'integer',
      validMonths: 'integer',
      retired: 'integer',
      ...EDIT_STAMPS,
    },
  },
  planPrices: {
    columns: { planId: 'text', fromMonth: 'text', amountMinor: 'bigInteger', currency: 'text', ...EDIT_STAMPS },
    indexed: ['planId'],
  },
  families: { columns: { payerName: 'text', contact: 'text', ...EDIT_STAMPS } },
  students: {
    columns: {
      firstName: 'text',
      lastName: 'text',
      birthDate: 'text',
      contact: 'text',
      joinedOn: 'text',
      status: 'text',
      leftOn: 'text',
      familyId: 'text',
      alert: 'text',
      notes: 'text',
      ...EDIT_STAMPS,
    },
  },
  erasures: { columns: { erasedAt: 'bigInteger' } },
  merges: { columns: { studentId: 'text', intoId: 'text', mergedAt: 'bigInteger' }, indexed: ['studentId'] },
  visitors: { columns: { name: 'text', contact: 'text', studentId: 'text', ...EDIT_STAMPS }, indexed: ['studentId'] },
  studentGroups: { columns: { studentId: 'text', groupId: 'text' }, indexed: ['studentId', 'groupId'] },
  promotions: {
    columns: {
      studentId: 'text',
      fromRankId: 'text',
      toRankId: 'text',
      stripes: 'integer',
      date: 'text',
      byUserId: 'text',
      note: 'text',
      isStart: 'integer',
      classesBefore: 'integer',
      priorSessionIds: 'text',
      ...EDIT_STAMPS,
    },
    indexed: ['studentId'],
  },
  enrolments: {
    columns: {
      studentId: 'text',
      fromMonth: 'text',
      planId: 'text',
      amountMinor: 'bigInteger',
      currency: 'text',
      reason: 'text',
      ...EDIT_STAMPS,
    },
    indexed: ['studentId'],
  },
  pauses: {
    columns: { studentId: 'text', fromMonth: 'text', toMonth: 'text', reason: 'text', ...EDIT_STAMPS },
    indexed: ['studentId'],
  },
  waivers: { columns: { studentId: 'text', month: 'text', reason: 'text', ...EDIT_STAMPS }, indexed: ['studentId'] },
  series: {
    columns: {
      lineageId: 'text',
      rule: 'text',
      weekdays: 'text',
      interval: 'integer',
      weekStart: 'integer',
      startDate: 'text',
      endDate: 'text',
      count: 'integer',
      startTime: 'text',
      endTime: 'text',
      endsAfterDays: 'integer',
      ...SESSION_DETAILS,
      ...EDIT_STAMPS,
    },
  },
  closures: { columns: { startDate: 'text', endDate: 'text', reason: 'text', ...EDIT_STAMPS } },
  sessions: {
    columns: {
      seriesId: 'text',
      lineageId: 'text',
      plannedFor: 'text',
      startsAt: 'text',
      endsAt: 'text',
      status: 'text',
      closureId: 'text',
      ...SESSION_DETAILS,
      ...EDIT_STAMPS,
    },
  },
  attendance: {
    columns: {
      sessionId: 'text',
      studentId: 'text',
      visitorId: 'text',
      visitorName: 'text',
      visitorContact: 'text',
      isVisitor: 'integer',
      markedBy: 'text',
      markedAt: 'bigInteger',
    },
    indexed: ['sessionId', 'studentId', 'visitorId'],
  },
  payments: {
    columns: {
      studentId: 'text',
      visitorId: 'text',
      amountMinor: 'bigInteger',
      currency: 'text',
      method: 'text',
      paidOn: 'text',
      category: 'text',
      periodMonth: 'text',
      months: 'integer',
      refundOf: 'text',
      splitId: 'text',
      isDistinct: 'integer',
      paidAsVisitor: 'integer',
      note: 'text',
      recordedBy: 'text',
      ...EDIT_STAMPS,
    },
    indexed: ['studentId', 'visitorId'],
  },
};

export async function createClubTables(knex: Knex): Promise<void> {
  await knex.schema.createTable('clubLogs', (table) => {
    table.text('clubId').primary();
    table.bigInteger('counter').notNullable();
    table.bigInteger('stamp').notNullable();
    table.text('history').notNullable();
    table.bigInteger('lastOfferCounter').notNullable().defaultTo(0);
    table.bigInteger('deletedAt');
  });
  await knex.schema.createTable('clubWrites', (table) => {
    table.text('clubId').notNullable();
    table.text('history').notNullable();
    table.bigInteger('stamp');
    table.text('pushId');
    table.text('rejected');
    table.primary(['clubId', 'history']);
    table.unique(['clubId', 'pushId']);
  });
  await knex.schema.createTable('deletions', (table) => {
    table.text('clubId').notNullable();
    table.text('tableName').notNullable();
    table.text('id').notNullable();
    table.bigInteger('counter').notNullable();
    table.bigInteger('deletedAt').notNullable();
    table.primary(['clubId', 'tableName', 'id']);
    table.index(['clubId', 'counter']);
  });
  for (const [name, { columns, indexed = [] }] of Object.entries(SYNCED_TABLES)) {
    await knex.schema.createTable(name, (table) => {
      table.text('clubId').notNullable();
      table.text('id').notNullable();
      table.bigInteger('counter').notNullable();
      for (const [column, type] of Object.entries(columns)) table[type](column);
      table.bigInteger('updatedAt').notNullable();
      table.text('updatedBy').notNullable();
      table.primary(['clubId', 'id']);
      table.index(['clubId', 'counter']);
      for (const column of indexed)
        table.index([column, 'clubId'], undefined, { predicate: knex.whereNotNull(column) });
    });
  }
  await knex.schema.alterTable('memberships', (table) => table.index(['userId', 'clubId']));
}
