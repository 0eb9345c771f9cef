import type { Knex } from 'knex';

export async function createAccountTables(db: Knex): Promise<void> {
  await db.schema.createTable('secrets', (table) => {
    table.text('name').primary();
    table.text('value').notNullable();
  });
  await db.schema.createTable('users', (table) => {
    table.text('id').primary();
    table.text('email').notNullable();
    table.bigInteger('createdAt').notNullable();
  });
  await db.schema.createTable('signInCodes', (table) => {
    table.text('userId').primary();
    table.text('codeHash').notNullable();
    table.integer('triesLeft').notNullable();
    table.bigInteger('expiresAt').notNullable().index();
  });
  await db.schema.createTable('signIns', (table) => {
    table.text('id').primary();
    table.text('userId').notNullable().index();
    table.bigInteger('createdAt').notNullable();
    table.bigInteger('usedAt').notNullable();
    table.text('name');
    table.bigInteger('syncedAt');
  });
  await db.schema.createTable('passkeys', (table) => {
    table.text('id').primary();
    table.text('userId').notNullable().index();
    table.text('name');
    table.text('publicKey').notNullable();
    table.bigInteger('counter').notNullable();
    table.bigInteger('createdAt').notNullable();
    table.bigInteger('usedAt');
  });
  await db.schema.createTable('passkeyChallenges', (table) => {
    table.text('hash').primary();
    table.bigInteger('expiresAt').notNullable().index();
  });
  await db.schema.createTable('tallies', (table) => {
    table.text('hash').primary();
    table.integer('count').notNullable();
    table.bigInteger('expiresAt').notNullable().index();
  });
  await db.schema.createTable('feeds', (table) => {
    table.text('clubId').primary();
    table.text('token').notNullable().unique();
  });
  await db.schema.createTable('invites', (table) => {
    table.text('codeHash').primary();
    table.text('id').notNullable();
    table.text('clubId').notNullable().index();
    table.text('createdBy').notNullable();
    table.bigInteger('expiresAt').notNullable();
    table.text('usedBy');
  });
}
