import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { IconButton } from '../components/IconButton';
import { LinkButton } from '../components/LinkButton';
import { TITLE_BY_TOPIC, type GlossaryTopic } from '../screens/glossary/glossary-topics';

interface ExplainButtonProps {
  topic: GlossaryTopic;
  /** Shows a text link instead of the icon. */
  label?: string;
  isAtRightEdge?: boolean;
}

/** Opens the glossary at `topic`. */
export function ExplainButton({ topic, label, isAtRightEdge }: ExplainButtonProps) {
  const navigation = useNavigation();
  const openGlossary = () => navigation.navigate('Glossary', { topic });
  if (label) return <LinkButton label={label} onPress={openGlossary} />;
  return (
    <IconButton
      icon={Info}
      label={`Explain ${TITLE_BY_TOPIC[topic].toLowerCase()}`}
      color="muted"
      isAtRightEdge={isAtRightEdge}
      onPress={openGlossary}
    />
  );
}
