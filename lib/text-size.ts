import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** Applied on top of the system's font scale. */
export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 } as const;
export type TextSize = keyof typeof TEXT_SCALES;

/** Below this width, measured in unscaled text units, side-by-side labels no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 310;

export const TextScaleContext = createContext<number>(TEXT_SCALES.standard);

/** True when large text or a narrow screen calls for stacking what is normally side by side. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useContext(TextScaleContext)) < MIN_TWO_COLUMN_WIDTH;
}
