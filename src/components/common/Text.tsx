import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, usePalette, type Palette, type TypeVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: keyof Palette;
  centered?: boolean;
  /** For text with no room to wrap, which grows only a little with the system's text size. */
  isTight?: boolean;
}

/** Type this large is legible already, and would leave the screen if it doubled. */
const LARGE_TYPE = 28;

export function Text({ variant = 'body', tone = 'ink', centered, isTight, style, ...props }: TextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={isTight || (TYPE[variant].fontSize ?? 0) >= LARGE_TYPE ? 1.2 : 2}
      style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
