import { Gauge, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { WidgetAge, WidgetRisk } from '../../domain/widget-snapshot';

/** It has no money field. The system passes no props until the app has written a timeline. */
export interface LockScreenWidgetProps {
  isConnected?: boolean;
  account?: { risk: WidgetRisk; age: WidgetAge };
}

// Babel turns this function into a string that the widget extension evaluates. It can refer only
// to its arguments, built-ins and @expo/ui exports, so every constant and helper is inside it.
function LockScreenLayout(
  { isConnected, account }: LockScreenWidgetProps,
  { widgetFamily }: WidgetEnvironment,
) {
  'widget';
  const background = containerBackground('transparent', 'widget');
  const createStyle = (size: number, weight: 'regular' | 'semibold' = 'regular') => [
    font({ size, weight }),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];

  if (!account) {
    const message = isConnected === false ? 'Not connected' : 'Open the app';
    const size = widgetFamily === 'accessoryCircular' ? 10 : 15;
    const style = [font({ size, weight: 'semibold' }), multilineTextAlignment('center')];
    return <Text modifiers={[...style, background]}>{message}</Text>;
  }

  const { risk, age } = account;
  if (widgetFamily === 'accessoryInline') {
    // The system truncates the end of the line, so a stale age comes first.
    const parts = age.isStale
      ? [age.inlineText, risk.inlineText]
      : [risk.inlineText, age.inlineText];
    return <Text modifiers={[background]}>{parts.join(' · ')}</Text>;
  }

  const rootModifiers = [
    accessibilityElement('ignore'),
    accessibilityLabel(`${risk.spokenText} ${age.text}`),
    background,
  ];

  if (widgetFamily === 'accessoryCircular') {
    const caption = [age.isStale && 'Old', risk.isDemo && 'Demo'].filter(Boolean).join(' ');
    // The widget renderer does not draw a Gauge's own labels.
    return (
      <ZStack modifiers={rootModifiers}>
        <Gauge value={risk.gaugeFraction} modifiers={[gaugeStyle('circularCapacity')]} />
        <VStack spacing={-1} modifiers={[frame({ width: 40 })]}>
          {caption !== '' && <Text modifiers={createStyle(8, 'semibold')}>{caption}</Text>}
          <Text modifiers={createStyle(13, 'semibold')}>{risk.gaugeText}</Text>
          <Text modifiers={createStyle(9)}>{age.gaugeText}</Text>
        </VStack>
      </ZStack>
    );
  }

  const ageStyle = age.isStale ? 'primary' : 'secondary';
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: 1000, alignment: 'leading' }), ...rootModifiers]}
    >
      <Text modifiers={createStyle(13, 'semibold')}>{risk.accountText}</Text>
      {risk.closestName !== '' && (
        <Text modifiers={[font({ size: 12 }), lineLimit(1), truncationMode('middle')]}>
          {`${risk.closestName}:`}
        </Text>
      )}
      {risk.closestName !== '' && <Text modifiers={createStyle(12)}>{risk.closestText}</Text>}
      <Text
        modifiers={[...createStyle(11), foregroundStyle({ type: 'hierarchical', style: ageStyle })]}
      >
        {age.text}
      </Text>
    </VStack>
  );
}

export const lockScreenWidget = createWidget('LockScreenWidget', LockScreenLayout);
