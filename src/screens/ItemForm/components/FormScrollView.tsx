import {
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { LABEL_OFFSET, styles } from './FormScrollView.styles';

interface FormScrollViewProps {
  /** The inputs that are scrolled to the top while they have the focus. */
  readonly inputRefs: readonly RefObject<TextInput | null>[];
  readonly children: ReactNode;
}

/** The platforms reveal only the caret, which leaves an input's hint or error behind the keyboard. */
export function FormScrollView({
  inputRefs,
  children,
}: FormScrollViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    const input = inputRefs.find(ref => ref.current?.isFocused())?.current;
    if (input && contentRef.current) {
      input.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({
          y: top - LABEL_OFFSET,
          animated: !isMotionReduced,
        }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      onContentSizeChange={scrollToFocusedInput}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}
