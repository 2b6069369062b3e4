import { useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { TextScaleContext } from '~/lib/text-size';
import { type ColorName, colors, fonts } from '~/lib/theme';

const TEXT_VARIANTS = {
  figure: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  smallTitle: { fontFamily: fonts.display, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
};

/** The system's text size and the app's multiply, up to this total. */
const MAX_TOTAL_SCALE = 2;

type TextVariant = keyof typeof TEXT_VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the muted colour for `small`, and to the foreground colour otherwise. */
  color?: ColorName;
}

const textStyles = new Map<string, TextStyle>();

/** Each style is built once, so that an unchanged text gets identical props. */
function getTextStyle(variant: TextVariant, color: ColorName, scale: number): TextStyle {
  const key = `${variant}/${color}/${scale}`;
  const cachedStyle = textStyles.get(key);
  if (cachedStyle) return cachedStyle;
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const { text } = StyleSheet.create({
    text: {
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      color: colors[color],
      minWidth: 0,
    },
  });
  textStyles.set(key, text);
  return text;
}

/** Returns the props that size a native text or text input. */
export function useTypography(variant: TextVariant, color: ColorName) {
  const scale = useContext(TextScaleContext);
  return { maxFontSizeMultiplier: MAX_TOTAL_SCALE / scale, style: getTextStyle(variant, color, scale) };
}

export function Text({
  variant = 'body',
  color = variant === 'small' ? 'muted-foreground' : 'foreground',
  ...props
}: TextProps) {
  return <NativeText {...useTypography(variant, color)} {...props} />;
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" {...props} />;
}

const MAX_DISPLAY_NAME_LENGTH = 30;

/** A person's name as the screen's main heading. A long name is set smaller, so that it stays whole. */
export function NameHeading({ name }: { name: string }) {
  return <Heading variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'smallTitle' : 'display'}>{name}</Heading>;
}
