import type { ComponentProps } from 'react';
import { useExampleControls } from '../app/example-context';
import { Button } from '../components/Button';
import { useApp } from '../hooks/use-app';

/** The button of an editor. In the worked example it offers to connect instead. */
export function SaveButton(props: ComponentProps<typeof Button>) {
  const { isExample } = useApp();
  const { leaveExample } = useExampleControls();
  if (isExample) return <Button label="Connect to save" onPress={() => leaveExample('connect')} />;
  return <Button {...props} />;
}
