import { markup, type MarkupContent } from '~/lib/markup';
import { colors, FACE_COLORS } from '~/lib/theme';
import { FACE_ZONES, type FaceZone } from '~/models/records/facial-assessment';

export const FACE_WIDTH = 300;
export const FACE_HEIGHT = 390;

interface ZoneGeometry {
  outline: string;
  /** Where the mark of a zone with lesions is drawn. */
  marker: [x: number, y: number];
  touchAreas: [x: number, y: number, width: number, height: number][];
}

/** The face looks at the viewer, so her right cheek is on the left of the drawing. */
export const ZONE_GEOMETRY: Record<FaceZone, ZoneGeometry> = {
  forehead: {
    outline:
      'M84 112C92 84 118 68 150 68C182 68 208 84 216 112C192 106 170 110 150 118C130 110 108 106 84 112Z',
    marker: [150, 92],
    touchAreas: [[70, 60, 160, 58]],
  },
  eye_area: {
    outline: 'M82 150a28 17 0 1 0 56 0a28 17 0 1 0-56 0ZM162 150a28 17 0 1 0 56 0a28 17 0 1 0-56 0Z',
    marker: [219, 150],
    touchAreas: [[62, 118, 176, 50]],
  },
  nose: {
    outline:
      'M150 146C158 146 159 172 168 196C174 212 162 217 150 217C138 217 126 212 132 196C141 172 142 146 150 146Z',
    marker: [150, 186],
    touchAreas: [[125, 168, 50, 50]],
  },
  right_cheek: {
    outline: 'M76 178C90 172 112 174 124 180C124 200 116 220 100 230C86 220 77 200 76 178Z',
    marker: [100, 197],
    touchAreas: [[62, 168, 63, 62]],
  },
  left_cheek: {
    outline: 'M224 178C210 172 188 174 176 180C176 200 184 220 200 230C214 220 223 200 224 178Z',
    marker: [200, 197],
    touchAreas: [[175, 168, 63, 62]],
  },
  mouth_area: {
    outline: 'M111 244a39 22 0 1 0 78 0a39 22 0 1 0-78 0Z',
    marker: [186, 243],
    touchAreas: [[112, 219, 76, 49]],
  },
  chin: {
    outline: 'M127 286a23 14 0 1 0 46 0a23 14 0 1 0-46 0Z',
    marker: [150, 286],
    touchAreas: [[118, 268, 64, 50]],
  },
  jawline: {
    outline:
      'M80 222C96 236 104 258 122 274L120 286C102 272 86 250 80 222ZM220 222C204 236 196 258 178 274L180 286C198 272 214 250 220 222Z',
    marker: [100, 256],
    touchAreas: [
      [62, 231, 50, 66],
      [188, 231, 50, 66],
    ],
  },
  neck: {
    outline:
      'M118 308C138 322 162 322 182 308C182 330 186 346 194 356C166 368 134 368 106 356C114 346 118 330 118 308Z',
    marker: [150, 342],
    touchAreas: [[104, 318, 92, 52]],
  },
};

function drawMirrored(half: MarkupContent) {
  return markup`<g>${half}</g><g transform="matrix(-1 0 0 1 ${FACE_WIDTH} 0)">${half}</g>`;
}

const { skin, shade, hair, lips, line } = FACE_COLORS;

const HEAD = markup`<g stroke="${line}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">
  <path d="M114 36C112 12 132 3 150 3C168 3 188 12 186 36Z" fill="${hair}"/>
  <path d="M60 172C36 96 76 24 150 24C224 24 264 96 240 172Z" fill="${hair}"/>
  <path d="M30 389C52 368 104 372 109 326L110 270L190 270L191 326C196 372 248 368 270 389" fill="${shade}"/>
  ${drawMirrored(markup`<path d="M68 156C56 142 47 156 52 176C55 192 62 204 73 202Z" fill="${shade}"/>
    <path d="M140 32C104 38 74 66 63 108M148 42C116 48 88 66 74 92" fill="none" stroke-opacity="0.35"/>`)}
  <path d="M150 56C196 56 234 88 234 152C234 214 222 250 194 282C180 298 166 308 150 308C134 308 120 298 106 282C78 250 66 214 66 152C66 88 104 56 150 56Z" fill="${skin}"/>
</g>`;

const FEATURES = markup`<g fill="none" stroke="${line}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">
  ${drawMirrored(markup`<path d="M84 129C96 117 116 118 134 126C116 122 98 121 84 129Z" fill="${line}"/>
    <path d="M91 148C101 158 119 158 129 149" stroke-width="2"/>
    <path d="M96 152l-4 5M103 155l-2 6M111 156v6M119 155l2 5" stroke-width="1.1"/>
    <path d="M139 196C133 202 136 208 142 207C145 207 147 210 150 210"/>`)}
  <path d="M125 243C134 238 142 231 150 236C158 231 166 238 175 243C168 253 160 257 150 257C140 257 132 253 125 243Z" fill="${lips}"/>
  <path d="M125 243C136 245 143 243 150 245C157 243 164 245 175 243"/>
</g>`;

interface FaceMapOptions {
  markedZones: FaceZone[];
  selectedZone?: FaceZone | null;
  /** Outlines the unmarked zones, to show that they can be tapped. */
  showsAllZones?: boolean;
}

function drawZone(zone: FaceZone, { markedZones, selectedZone, showsAllZones }: FaceMapOptions) {
  const isMarked = markedZones.includes(zone);
  const isSelected = zone === selectedZone;
  if (!isMarked && !showsAllZones) return null;
  return markup`<path d="${ZONE_GEOMETRY[zone].outline}" fill="${colors.primary}" fill-opacity="${isMarked ? 0.2 : 0.03}"
    stroke="${colors.primary}" stroke-linejoin="round" stroke-opacity="${isSelected ? 1 : 0.35}" stroke-width="${isSelected ? 2.5 : 1}"
    ${!isMarked && !isSelected && markup`stroke-dasharray="3 4"`}/>`;
}

function drawMarker(zone: FaceZone) {
  const [x, y] = ZONE_GEOMETRY[zone].marker;
  return markup`<circle cx="${x}" cy="${y}" r="6.5" fill="${colors.primary}" stroke="${colors.background}" stroke-width="2"/>`;
}

/** Draws the face for both the screen and the PDF. */
export function drawFaceMap(options: FaceMapOptions) {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FACE_WIDTH} ${FACE_HEIGHT}">
    ${HEAD}${FACE_ZONES.map((zone) => drawZone(zone, options))}${FEATURES}${options.markedZones.map(drawMarker)}
  </svg>`;
}
