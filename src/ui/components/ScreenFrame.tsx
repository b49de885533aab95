import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { FooterHeightContext } from './ScreenScrollView';
import { useToastClearance } from './ToastProvider';

export interface ScreenOptions {
  /** `tab` has a tab bar below it, `stack` a navigation header above it, and `full` neither. */
  kind?: 'tab' | 'stack' | 'full';
  /** Pinned to the bottom edge, and to the top of the keyboard while that is open. */
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

interface ScrollLayout {
  contentStyle: ViewStyle;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

interface ScreenFrameProps extends ScreenOptions {
  renderScrollView: (layout: ScrollLayout) => ReactNode;
}

/** The safe areas, footer and refresh control that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  kind = 'stack',
  footer,
  onRefresh,
  renderScrollView,
}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  useToastClearance(footer ? footerHeight + tabBarHeight : 0);

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: kind === 'stack' ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {renderScrollView({
          contentStyle: {
            ...columnStyle,
            paddingTop: spacing.sm,
            paddingBottom: footer ? spacing.lg : spacing.xxl + bottomInset,
          },
          refreshControl,
        })}
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + tabBarHeight }}
          style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const columnStyle: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.screenEdge,
};

const styles = StyleSheet.create({
  footer: { ...columnStyle, gap: spacing.sm, paddingVertical: spacing.md },
});
