import { toByteArray } from 'base64-js';
import { type PointerEvent, useImperativeHandle, useRef, useState } from 'react';

import { colors } from '~/lib/theme';
import type { Stroke } from '~/models/consent';
import type { SignaturePadProps } from '~/services/dependencies';

const PEN_WIDTH = 2.5;
const MARGIN = 8;
const PIXEL_RATIO = 2;

function buildPathData(strokes: Stroke[]): string {
  return strokes.map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}h0`).join('');
}

/** Crops to the ink, as the phone's pad does. */
function encodePng(strokes: Stroke[], bounds: DOMRect): Uint8Array {
  const canvas = document.createElement('canvas');
  canvas.width = (bounds.width + 2 * MARGIN) * PIXEL_RATIO;
  canvas.height = (bounds.height + 2 * MARGIN) * PIXEL_RATIO;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  Object.assign(context, {
    strokeStyle: colors.foreground,
    lineWidth: PEN_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(MARGIN - bounds.x, MARGIN - bounds.y);
  context.stroke(new Path2D(buildPathData(strokes)));
  return toByteArray(canvas.toDataURL('image/png').split(',')[1] ?? '');
}

export function BrowserSignaturePad({ ref }: SignaturePadProps) {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const pathRef = useRef<SVGPathElement>(null);
  useImperativeHandle(ref, () => ({
    readSignature: async () => ({
      strokes,
      png: encodePng(strokes, pathRef.current?.getBBox() ?? new DOMRect()),
    }),
  }));

  function addPoint({ type, buttons, nativeEvent }: PointerEvent): void {
    const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    if (type === 'pointerdown') setStrokes((current) => [...current, [point]]);
    else if (buttons === 1)
      setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  return (
    <svg
      onPointerDown={addPoint}
      onPointerMove={addPoint}
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
    >
      <path
        ref={pathRef}
        d={buildPathData(strokes)}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={PEN_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
