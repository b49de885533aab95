import { formatProblem } from '../../format/problem-text';
import { selectPauseSeconds } from '../../state/app-state';
import { Banner } from '../components/Banner';
import { useAppState } from '../hooks/use-app';
import { ProblemBanner } from './ProblemBanner';

/** Says why a request that the user made is waiting: a pause, or a problem that needs action. */
export function BlockedRequestBanner() {
  const pauseSeconds = useAppState(selectPauseSeconds);
  if (pauseSeconds === 0) return <ProblemBanner />;
  const { title } = formatProblem({ kind: 'rateLimited', errorCode: null });
  return <Banner status="warning" title={title} message={`Asking again in ${pauseSeconds} s.`} />;
}
