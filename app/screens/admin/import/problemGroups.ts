import { fold } from '@/contract/fold';
import type { ImportProblem } from '@/contract/staffImport';

export interface ProblemGroup {
  problem: ImportProblem;
  rows: number[];
}

/** A site missing from forty rows is one thing to fix. */
export function groupProblems(problems: ImportProblem[]): ProblemGroup[] {
  const groups = new Map<string, ProblemGroup>();
  for (const problem of problems) {
    const key = fold(problem.message);
    const group = groups.get(key) ?? { problem, rows: [] };
    groups.set(key, group);
    if (problem.row) group.rows.push(problem.row);
  }
  return [...groups.values()];
}
