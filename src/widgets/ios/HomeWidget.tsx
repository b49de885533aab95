import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { WidgetAge, WidgetFunds, WidgetRisk } from '../../domain/widget-snapshot';
import type { Colors } from '../../theme/colors';

/** The system passes no props until the app has written a timeline. */
export interface HomeWidgetProps {
  palettes?: { light: Colors; dark: Colors };
  account?: { funds: WidgetFunds; risk: WidgetRisk; age: WidgetAge };
}

// Babel turns this function into a string that the widget extension evaluates. It can refer only
// to its arguments, built-ins and @expo/ui exports, so every constant and helper is inside it.
function HomeLayout({ palettes, account }: HomeWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const colors = palettes?.[environment.colorScheme ?? 'light'];

  const renderContainer = (...children: ReactNode[]) => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' }),
        // iOS 16 has no content margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors?.surface ?? { type: 'material', material: 'regular' }, 'widget'),
      ]}
    >
      {children}
    </VStack>
  );

  if (!colors || !account) {
    const secondaryStyle = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
    return renderContainer(
      <Text modifiers={[font({ size: 15, weight: 'semibold' })]}>
        {colors ? 'Not connected' : 'Position Tracker'}
      </Text>,
      <Text modifiers={[font({ size: 12 }), secondaryStyle]}>
        {colors ? 'Open the app to connect to IG.' : 'Open the app to see your figures.'}
      </Text>,
    );
  }

  const { funds, risk, age } = account;
  const isMedium = environment.widgetFamily === 'systemMedium';
  const createStyle = (size: number, color: string, weight: 'regular' | 'medium' = 'regular') => [
    font({ size, weight }),
    foregroundStyle(color),
    lineLimit(1),
  ];
  const createFittedStyle: typeof createStyle = (size, color, weight) => [
    ...createStyle(size, color, weight),
    minimumScaleFactor(0.5),
  ];
  const figureSize = isMedium ? 28 : 24;
  const captionSize = isMedium ? 12 : 11;
  const captionStyle = createFittedStyle(captionSize, colors.muted);
  // A stale figure loses its emphasis, unless it is a warning.
  const fundsColor = age.isStale && funds.tone === 'accent' ? colors.muted : colors[funds.tone];
  const riskColor = age.isStale && risk.tone === 'text' ? colors.muted : colors[risk.tone];

  const fundsFigure = (
    <VStack alignment="leading" spacing={0}>
      <Text modifiers={captionStyle}>{funds.label}</Text>
      <Text
        modifiers={[...createFittedStyle(figureSize, fundsColor, 'medium'), privacySensitive()]}
      >
        {funds.amountText}
      </Text>
    </VStack>
  );

  const ageText = (
    <Text modifiers={createFittedStyle(captionSize, age.isStale ? colors.warning : colors.muted)}>
      {age.text}
    </Text>
  );

  // A layout cannot measure its width, so the bar is as long as the narrowest widget allows.
  const barWidth = isMedium ? 248 : 100;
  const zoneColors = {
    beforeMarginCall: colors.neutral,
    marginCall: colors.warningFill,
    closeOut: colors.loss,
  };
  const distanceBar = risk.barSegments.length > 0 && (
    <HStack spacing={2} modifiers={[accessibilityHidden()]}>
      <Capsule modifiers={[foregroundStyle(colors.text), frame({ width: 3, height: 12 })]} />
      {risk.barSegments.map(({ zone, lengthFraction }) => (
        <Capsule
          key={zone}
          modifiers={[
            foregroundStyle(zoneColors[zone]),
            frame({ width: lengthFraction * barWidth, height: 5 }),
          ]}
        />
      ))}
    </HStack>
  );

  const hasClosestPosition = risk.closestName !== '';

  if (!isMedium) {
    return renderContainer(
      fundsFigure,
      <Spacer minLength={0} />,
      distanceBar,
      <Text modifiers={createFittedStyle(captionSize, riskColor, 'medium')}>
        {risk.accountText}
      </Text>,
      hasClosestPosition && (
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={[...createStyle(captionSize, colors.muted), truncationMode('middle')]}>
            {`${risk.closestName}:`}
          </Text>
          <Text modifiers={captionStyle}>{risk.closestText}</Text>
        </VStack>
      ),
      ageText,
    );
  }

  const closestStyle = createStyle(13, age.isStale ? colors.muted : colors.text, 'medium');
  return renderContainer(
    <HStack alignment="top">
      {fundsFigure}
      <Spacer minLength={8} />
      <VStack alignment="trailing" spacing={0}>
        <Text modifiers={captionStyle}>{risk.distanceLabel}</Text>
        <Text modifiers={createFittedStyle(figureSize, riskColor, 'medium')}>
          {risk.distanceText}
        </Text>
      </VStack>
    </HStack>,
    <Spacer minLength={0} />,
    distanceBar,
    <Spacer minLength={0} />,
    <HStack>
      {hasClosestPosition && <Text modifiers={captionStyle}>Closest position</Text>}
      <Spacer minLength={8} />
      {ageText}
    </HStack>,
    hasClosestPosition && (
      <HStack spacing={0}>
        <Text modifiers={[...closestStyle, truncationMode('middle')]}>{risk.closestName}</Text>
        <Text modifiers={[...closestStyle, layoutPriority(1)]}>{`: ${risk.closestText}`}</Text>
      </HStack>
    ),
  );
}

export const homeWidget = createWidget('HomeWidget', HomeLayout);
