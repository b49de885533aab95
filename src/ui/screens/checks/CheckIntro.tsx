import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FiguresNotice } from '../../common/FiguresNotice';

/** Heads the screen of one check with what has happened. */
export function CheckIntro({ title, message }: { title: string; message: string }) {
  return (
    <Stack>
      <FiguresNotice />
      <Text variant="title">{title}</Text>
      <Text tone="muted">{message}</Text>
    </Stack>
  );
}
