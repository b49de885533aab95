import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface IconParagraphProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** A row of explanatory text, with its icon beside the first line. */
export function IconParagraph({ icon, title, text }: IconParagraphProps) {
  return (
    <RowFrame spokenLabel={`${title}. ${text}`}>
      <View style={styles.line}>
        <Icon icon={icon} color="muted" />
        <View style={styles.text}>
          <Text weight="medium">{title}</Text>
          <Text variant="small" tone="muted">
            {text}
          </Text>
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: 2 },
});
