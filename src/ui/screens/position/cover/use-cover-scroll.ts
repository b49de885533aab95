import { useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls the cover section to the top when it opens, so that its preview is above the keyboard. */
export function useCoverScroll(isOpen: boolean) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const amountInputRef = useRef<TextInput>(null);
  const [sectionY, setSectionY] = useState(0);

  useEffect(() => {
    if (!isOpen) return undefined;
    const scrollToSection = () => scrollRef.current?.scrollTo({ y: sectionY });
    const frame = requestAnimationFrame(scrollToSection);
    // The scroll view's own keyboard avoidance interrupts the first scroll. It is left in charge of
    // the lower fields, which large text can push under the keyboard.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (amountInputRef.current?.isFocused()) scrollToSection();
    });
    return () => {
      cancelAnimationFrame(frame);
      subscription.remove();
    };
  }, [isOpen, sectionY]);

  function handleSectionLayout({ nativeEvent }: LayoutChangeEvent) {
    setSectionY(nativeEvent.layout.y);
  }

  return { scrollRef, amountInputRef, handleSectionLayout };
}
