import {MAX_CANDIDATES} from '../limits.js';

const ENOUGH = 5;

/** Adds up the `[points, holds]` pairs that hold. */
export const weigh = evidence =>
  evidence.reduce((sum, [points, holds]) => sum + (holds ? points : 0), 0);

/** The first of the best candidates, unless even that one is doubtful. */
export const best = (candidates, scoreOf) => {
  const scores = candidates.slice(0, MAX_CANDIDATES).map(scoreOf);
  return candidates[scores.indexOf(Math.max(ENOUGH, ...scores))];
};
