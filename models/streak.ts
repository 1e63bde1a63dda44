/** Consecutive ISO weeks that each contain a dip. Both bounds are inclusive. */
export interface WeekRun {
  firstWeekIndex: number;
  lastWeekIndex: number;
}

/** `weeks` and the result are ordered newest first. */
export function findWeekRuns(weeks: readonly {weekIndex: number}[]): WeekRun[] {
  const runs: WeekRun[] = [];
  let run: WeekRun | undefined;
  for (const {weekIndex} of weeks) {
    if (run?.firstWeekIndex === weekIndex + 1) {
      run.firstWeekIndex = weekIndex;
    } else {
      run = {firstWeekIndex: weekIndex, lastWeekIndex: weekIndex};
      runs.push(run);
    }
  }
  return runs;
}

export function isRunExpired(run: WeekRun, currentWeekIndex: number): boolean {
  return run.lastWeekIndex < currentWeekIndex - 1;
}

/** Counts the run that ends with the current or previous week. Later weeks do not count yet. */
export function computeStreak(
  runs: readonly WeekRun[],
  currentWeekIndex: number,
): number {
  const run = runs.find(
    ({firstWeekIndex}) => firstWeekIndex <= currentWeekIndex,
  );
  return !run || isRunExpired(run, currentWeekIndex)
    ? 0
    : Math.min(run.lastWeekIndex, currentWeekIndex) - run.firstWeekIndex + 1;
}

export function computeLongestStreak(runs: readonly WeekRun[]): number {
  return runs.reduce(
    (longest, run) =>
      Math.max(longest, run.lastWeekIndex - run.firstWeekIndex + 1),
    0,
  );
}
