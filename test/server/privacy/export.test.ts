import { describe, expect, test } from 'vitest';
import {
  EXPORT_PAGE_SIZE,
  selectExportSections,
} from '../../../server/src/services/privacy/export/listExportItems';
import { sql } from '../../../server/src/db/sql';
import { signInByEmail } from '../../support/accounts';
import { insertBulkMessages } from '../../support/chat';
import {
  connectMembers,
  INTRODUCTION_NOTE,
  sendRequest,
} from '../../support/connections';
import { createJpeg } from '../../support/mediaFiles';
import { deleteMember, listAllExportItems } from '../../support/privacy';
import {
  BAN,
  blockMember,
  penalizeMember,
  sendReport,
  SUSPENSION,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  createScenario,
  PERSONAL_DETAILS,
  SCENARIO_SERVER_OPTIONS,
} from './scenario';
import { listMemberTables } from './tables';

/** The tables that refer to a member and that no export query names, with the reason. */
const UNREAD_TABLES = {
  code_challenges: 'credentials',
  connections: 'read through the view member_connections',
  released_identifiers: 'exists only after deletion',
  custom_culture_tags: 'a copy of the profile',
  discovery_entries: 'a copy of the profile',
  description_revisions: 'for moderators only',
  report_evidence: 'would reveal a report',
  moderation_log: 'would reveal a report',
};

const DERIVED_USER_COLUMNS = [
  'is_hidden',
  'folded_first_name',
  'folded_profession',
  'is_recently_active',
  'deleted_at',
];

const server = await setUpServer(SCENARIO_SERVER_OPTIONS);

async function listRecords(member, section) {
  const items = await listAllExportItems(member);
  return items
    .filter(item => item.section === section)
    .map(item => item.record);
}

describe('the export queries', () => {
  const queryText = Object.values(selectExportSections(''))
    .map(query => query.text)
    .join(' ');
  const identifiers = new Set(queryText.match(/\w+/g));

  test('read every table that refers to a member, apart from UNREAD_TABLES', async () => {
    const tableNames = await listMemberTables(server);

    expect(new Set(tableNames.filter(name => !identifiers.has(name)))).toEqual(
      new Set(Object.keys(UNREAD_TABLES)),
    );
  });

  test('read every column of users that is not derived', async () => {
    const columns = await server.context.db.query(
      sql`SELECT column_name AS name FROM information_schema.columns WHERE table_name = 'users'`,
    );
    const columnNames = columns.map(column => column.name);

    expect(new Set(columnNames.filter(name => !identifiers.has(name)))).toEqual(
      new Set(DERIVED_USER_COLUMNS),
    );
  });
});

describe('the export of a member who used every feature', async () => {
  const { subject, reporter, moderator, ids } = await createScenario(server);
  const items = await listAllExportItems(subject);
  const exportText = JSON.stringify(items);

  test('has every section', () => {
    expect([...new Set(items.map(item => item.section))]).toEqual(
      Object.keys(selectExportSections(subject.id)),
    );
  });

  test.each(Object.entries(PERSONAL_DETAILS))(
    'holds her %s',
    (_name, value) => {
      expect(exportText).toContain(value);
    },
  );

  test.each([
    ["another member's message", 'A reply'],
    ["another member's introduction", INTRODUCTION_NOTE],
    ["another member's meetup place", 'Platt Fields'],
    ['her reporter', reporter.id],
    ['the report about her', ids.report],
    ['a moderator', moderator.id],
    ['what she edited away', 'before an edit'],
    ['her push address', 'endpoint:'],
  ])('leaves out %s', (_name, value) => {
    expect(exportText).not.toContain(value);
  });

  test('has a working address for each of her photos, and none for her selfie', async () => {
    const records = await listRecords(subject, 'media');

    const responses = await Promise.all(records.map(({ url }) => fetch(url)));

    // The profile, the message, the group and the post each have one photo.
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });
});

test('pages hold every record once', async () => {
  const member = await server.createMember();
  const { chatChannelId } = await connectMembers(
    await server.createMember(),
    member,
  );
  const messageIds = await insertBulkMessages(server.context, {
    channelId: chatChannelId,
    senderIds: [member.id],
    messageCount: 2 * EXPORT_PAGE_SIZE,
  });

  const firstPage = await member.api.request('GET /me/export');
  const records = await listRecords(member, 'messages');

  expect(firstPage.items).toHaveLength(EXPORT_PAGE_SIZE);
  expect(records.map(({ id }) => id).toSorted()).toEqual(messageIds.toSorted());
});

test('a declined request does not change the export of its sender', async () => {
  const sender = await server.createMember();
  const recipient = await server.createMember();
  const { id } = await sendRequest(sender, recipient);
  const itemsBefore = await listAllExportItems(sender);

  await recipient.api.request('POST /requests/:id/decline', { params: { id } });

  expect(await listAllExportItems(sender)).toEqual(itemsBefore);
});

test("a report and a stranger's block do not change the export of their subject", async () => {
  const member = await server.createMember({ photos: [await createJpeg()] });
  const itemsBefore = await listAllExportItems(member);

  await sendReport(await server.createMember(), 'user', member, {
    alsoBlock: true,
  });

  expect(await listAllExportItems(member)).toEqual(itemsBefore);
});

test.each([
  ['blocked the sender', blockMember],
  ['was suspended', member => penalizeMember(server, member, SUSPENSION)],
  ['deleted their account', deleteMember],
])(
  'a request to a member who %s has no name or status',
  async (_name, makeUnreachable) => {
    const sender = await server.createMember();
    const recipient = await server.createMember();
    await sendRequest(sender, recipient);

    await makeUnreachable(recipient, sender);

    expect(await listRecords(sender, 'requestsSent')).toMatchObject([
      { note: INTRODUCTION_NOTE, firstName: null, status: null },
    ]);
  },
);

test('a banned member can export', async () => {
  const member = await server.createMember();
  await penalizeMember(server, member, BAN);

  expect(await listRecords(member, 'moderationNotices')).toMatchObject([BAN]);
});

test('an account without a profile can export', async () => {
  const account = await signInByEmail(server, 'new@homefolk.example');

  expect(await listRecords(account, 'signInMethods')).toMatchObject([
    { identifier: 'new@homefolk.example' },
  ]);
});
