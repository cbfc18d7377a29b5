import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { migrations } from '@/server/database/migrations';
import { openDatabase } from '@/server/database/open';
import { startTeam } from '../support/team';
import { startWorld } from '../support/world';

test('a reopened file is still fully durable, with its constraints on', async () => {
  const { world, teacher } = await startTeam();
  await world.restart();
  await teacher.raise();
  const setting = name => world.database.pragma(name, { simple: true });
  expect(['journal_mode', 'synchronous', 'foreign_keys'].map(setting)).toEqual([
    'wal',
    2,
    1,
  ]);
  expect(() =>
    world.db.run("UPDATE emergencies SET status = 'accepted'")
  ).toThrow('CHECK');
  expect(() => world.db.run("UPDATE alerts SET callOutId = 'none'")).toThrow(
    'FOREIGN KEY'
  );
});

test('a file from a newer release is refused untouched', async () => {
  const { world } = await startTeam();
  world.database.pragma(`user_version = ${migrations.length + 1}`);
  await world.stop();
  const before = readFileSync(world.path);
  expect(() => openDatabase(world.path)).toThrow('newer Aidbell');
  expect(readFileSync(world.path).equals(before)).toBe(true);
});

test('a file that has run only some migrations gets the rest, and keeps its rows', async () => {
  const world = await startWorld();
  const path = join(world.directory, 'older.sqlite');
  new Sqlite(path)
    .exec(
      `${migrations[0]}; PRAGMA user_version = 1; INSERT INTO users VALUES ('1', 'a@school.example', 0)`
    )
    .close();

  const upgraded = openDatabase(path);
  const layout = database =>
    database.prepare('SELECT sql FROM sqlite_schema ORDER BY name').all();
  expect(layout(upgraded)).toEqual(layout(world.database));
  expect(upgraded.prepare('SELECT email FROM users').pluck().all()).toEqual([
    'a@school.example',
  ]);
  upgraded.close();
});
