import { getRecovery } from '../../domain/problem';
import { formatProblem, type ProblemText } from '../../format/problem-text';
import { selectPauseSeconds } from '../../state/app-state';
import { useAppState } from './use-app';

/** Describes why the figures are not being refreshed, and when the app will try again. */
export function useProblemText(): ProblemText | null {
  const problem = useAppState((state) => state.problem);
  const pauseSeconds = useAppState(selectPauseSeconds);
  if (!problem) return null;
  const { title, remedy } = formatProblem(problem);
  if (pauseSeconds > 0)
    return { title, remedy: `Paused for ${pauseSeconds} s, then it carries on.` };
  const isAutomatic = getRecovery(problem) === 'timer';
  return { title, remedy: isAutomatic ? `${remedy} The app keeps trying.` : remedy };
}
