import { type ComponentRef, createContext, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '~/components/ui/screen';
import { CONTENT_COLUMN } from '~/lib/theme';

const FIELD_MARGIN = 24;

/** Invalid fields call this after a submit. The first to call it is scrolled into view. */
export const RevealFieldContext = createContext<(field: View) => void>(() => undefined);

/** The one keyboard-aware wrapper, used by every screen with text fields. */
export function FormScreen({ children, ...props }: ScreenProps) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // The footer sits on top of the keyboard, so the focused field must clear both.
  const [footerHeight, setFooterHeight] = useState(0);
  const contentRef = useRef<View>(null);
  const isRevealScheduled = useRef(false);

  const revealField = useCallback((field: View) => {
    if (isRevealScheduled.current) return;
    isRevealScheduled.current = true;
    requestAnimationFrame(() => {
      isRevealScheduled.current = false;
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) }),
      );
    });
  }, []);

  return (
    <Screen {...props} onFooterResize={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        disableScrollOnKeyboardHide
        bottomOffset={footerHeight + FIELD_MARGIN}
        extraKeyboardSpace={FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-4 pb-8 pt-1" style={CONTENT_COLUMN}>
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
