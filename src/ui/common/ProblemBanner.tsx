import { Banner } from '../components/Banner';
import { useAppState } from '../hooks/use-app';
import { useProblemText } from '../hooks/use-problem-text';
import { useRecoveryAction } from '../hooks/use-recovery-action';

/** Says why syncing has stopped and offers the action that resumes it. */
export function ProblemBanner() {
  const text = useProblemText();
  const action = useRecoveryAction(useAppState((state) => state.problem));
  if (!text) return null;
  return <Banner status="warning" title={text.title} message={text.remedy} action={action} />;
}
