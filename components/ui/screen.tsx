import { router } from 'expo-router';
import { createContext, type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChevronLeftIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { CONTENT_COLUMN } from '~/lib/theme';

import { IconButton } from './button';
import { Heading } from './text';

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenProps {
  title: ReactNode;
  /** Defaults to the Back button. */
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onFooterResize?: (height: number) => void;
  children: ReactNode;
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
  const { t } = useLocalizer();
  return <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={onPress} />;
}

/** The frame of every screen. Its child fills the space between header and footer, and does its own scrolling. */
export function Screen({
  title,
  leftAction = <BackButton />,
  rightAction,
  footer,
  onFooterResize,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const banner = useContext(ScreenBannerContext);
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="flex-row items-center gap-2 py-3" style={CONTENT_COLUMN}>
        <View className="h-12 w-12">{leftAction}</View>
        <Heading
          variant={isCompact ? 'label' : 'heading'}
          color="primary"
          className="flex-1 text-center"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Heading>
        <View className="h-12 w-12">{rightAction}</View>
      </View>
      {banner}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-background"
            onLayout={onFooterResize && ((event) => onFooterResize(event.nativeEvent.layout.height))}
          >
            <View className="gap-2 py-3" style={CONTENT_COLUMN}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function ScrollScreen({ children, ...props }: ScreenProps) {
  return (
    <Screen {...props}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <View className="gap-3 pb-8 pt-1" style={CONTENT_COLUMN}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
