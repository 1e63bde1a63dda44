import type {SeasonStats} from './season-stats';

export const LEADERBOARD_METRICS = [
  'dips',
  'streakWeeks',
  'activeDays',
  'earliestDipTime',
] as const;
export type LeaderboardMetric = (typeof LEADERBOARD_METRICS)[number];

/** Everything that a group learns about a member. */
export interface LeaderboardMember extends SeasonStats {
  userId: string;
  displayName: string | null;
}

export interface Leaderboard {
  members: LeaderboardMember[];
}

export interface RankedMember {
  member: LeaderboardMember;
  rank: number;
}

/** A lower key ranks first. */
function getSortKey(
  member: LeaderboardMember,
  metric: LeaderboardMetric,
): number {
  if (metric !== 'earliestDipTime') {
    return -member[metric];
  }
  return member.earliestDipTime === null
    ? Number.MAX_SAFE_INTEGER
    : Number(member.earliestDipTime.replace(':', ''));
}

/** Applies standard competition ranking (1, 2, 2, 4). Tied members keep their order. */
export function rankMembers(
  members: readonly LeaderboardMember[],
  metric: LeaderboardMetric,
): RankedMember[] {
  const sortedMembers = [...members].sort(
    (left, right) => getSortKey(left, metric) - getSortKey(right, metric),
  );
  const sortKeys = sortedMembers.map(member => getSortKey(member, metric));
  return sortedMembers.map(member => ({
    member,
    rank: sortKeys.indexOf(getSortKey(member, metric)) + 1,
  }));
}
