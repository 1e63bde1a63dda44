import {GROUP_CODE_ALPHABET, MINUTE_MS} from '../../models';
import {generateGroupCode} from '../../server/groups/group-code';
import {getErrorCode, startBackend} from '../support/backend';
import {createArray, createDip} from '../support/records';

let backend;
let owner;
let group;

beforeEach(async () => {
  backend = await startBackend({
    startEpochMs: Date.parse('2026-11-18T12:00:00Z'),
  });
  const dips = ['2026-11-04T07:15', '2026-11-11T06:45', '2026-11-18T08:00'].map(
    localTime => createDip(localTime),
  );
  owner = await backend.createAccount({displayName: 'Owner', dips});
  group = await owner.api.createGroup("Club'); DROP TABLE groups; --");
});

async function addMember() {
  const member = await backend.createAccount({displayName: 'Member'});
  backend.advanceClock(MINUTE_MS);
  await member.api.joinGroup(group.code.toLowerCase().replace(/^.../, '$& - '));
  return member;
}

test('the leaderboard holds exactly the name and the season numbers', async () => {
  const member = await addMember();
  expect(await member.api.joinGroup(group.code)).toEqual({
    ...group,
    memberCount: 2,
  });
  expect(await member.api.getLeaderboard(group.id)).toEqual({
    members: [
      {
        userId: owner.user.id,
        displayName: 'Owner',
        season: 'winter-2026',
        dips: 3,
        streakWeeks: 3,
        activeDays: 3,
        earliestDipTime: '06:45',
      },
      {
        userId: member.user.id,
        displayName: 'Member',
        season: 'winter-2026',
        dips: 0,
        streakWeeks: 0,
        activeDays: 0,
        earliestDipTime: null,
      },
    ],
  });
});

test.each([
  ['2026-11-29T23:58', 3, 3],
  ['2026-11-30T00:00', 0, 3],
  ['2027-05-01T00:00', 0, 0],
])(
  'on %s an idle member has streak %i and %i dips',
  async (localTime, streakWeeks, dips) => {
    backend.setLocalTime(localTime);
    expect((await owner.api.getLeaderboard(group.id)).members[0]).toMatchObject(
      {streakWeeks, dips},
    );
  },
);

test('250 concurrent joins leave exactly 200 members', async () => {
  const accounts = await Promise.all(
    createArray(250, () => backend.createAccount()),
  );
  const codes = await Promise.all(
    accounts.map(({api}) => getErrorCode(api.joinGroup(group.code))),
  );
  expect(codes.filter(Boolean)).toEqual(Array(51).fill('group_full'));
  expect((await owner.api.getLeaderboard(group.id)).members).toHaveLength(200);
  expect((await owner.api.joinGroup(group.code)).memberCount).toBe(200);
});

test('a retried creation returns the same group', async () => {
  expect(await owner.api.createGroup(group.name, group.id)).toEqual(group);
  expect(await owner.api.listGroups()).toHaveLength(1);
});

test('failed joins are rate-limited', async () => {
  const {api} = await backend.createAccount();
  const codes = await Promise.all(
    createArray(15, () => getErrorCode(api.joinGroup('ZZZZZZ'))),
  );
  expect(codes).toEqual(Array(15).fill('group_code_not_found'));
  expect(await getErrorCode(api.joinGroup(group.code))).toBe('rate_limited');
});

test('ZZZZZZ is never issued', () => {
  const indexes = [...'ZZZZZZABC234'].map(character =>
    GROUP_CODE_ALPHABET.indexOf(character),
  );
  expect(generateGroupCode(() => indexes.shift())).toBe('ABC234');
});

test('only the owner renames and deletes, and deletion removes the memberships', async () => {
  const member = await addMember();
  expect(await getErrorCode(member.api.renameGroup(group.id, 'Other'))).toBe(
    'owner_required',
  );
  expect(await getErrorCode(member.api.deleteGroup(group.id))).toBe(
    'owner_required',
  );
  await owner.api.renameGroup(group.id, 'Renamed');
  expect(await member.api.listGroups()).toMatchObject([{name: 'Renamed'}]);
  await owner.api.deleteGroup(group.id);
  expect(await backend.queryRows('SELECT * FROM memberships')).toEqual([]);
});

test('ownership passes to the longest-standing member, and an empty group is deleted', async () => {
  const second = await addMember();
  const third = await addMember();
  await owner.api.leaveGroup(group.id);
  expect(await third.api.listGroups()).toMatchObject([
    {ownerId: second.user.id},
  ]);
  expect(await getErrorCode(owner.api.getLeaderboard(group.id))).toBe(
    'not_found',
  );
  await second.api.deleteUser();
  expect(await third.api.listGroups()).toMatchObject([
    {ownerId: third.user.id},
  ]);
  await third.api.leaveGroup(group.id);
  expect(await backend.queryRows('SELECT * FROM groups')).toEqual([]);
});

test('all members can delete their accounts at once', async () => {
  const members = await Promise.all(createArray(15, addMember));
  await Promise.all([owner, ...members].map(({api}) => api.deleteUser()));
  expect(await backend.queryRows('SELECT * FROM groups')).toEqual([]);
});
