import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';

const IG_GUIDE_URL = 'https://labs.ig.com/gettingstarted';

const PARAGRAPHS = [
  'On IG’s website, open My IG → Settings → API keys. Keys are free.',
  'A demo account has its own key, username and password.',
  'IG has no read-only keys, so the limit is in this app: it can only sign in and read.',
];

export function ApiKeyHelp() {
  const { links } = useApp().services;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.help}>
      <LinkButton
        label="Where do I get an API key?"
        align="left"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.paragraphs}>
          {PARAGRAPHS.map((paragraph) => (
            <Text key={paragraph} variant="small" tone="muted">
              {paragraph}
            </Text>
          ))}
          <LinkButton
            label="Open IG’s guide"
            align="left"
            onPress={() => void links.openUrl(IG_GUIDE_URL)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: 14 },
  paragraphs: { gap: spacing.sm },
});
