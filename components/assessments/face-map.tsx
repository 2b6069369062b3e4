import type { ReactNode } from 'react';
import { type DimensionValue, Pressable, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawFaceMap, FACE_HEIGHT, FACE_WIDTH, ZONE_GEOMETRY } from '~/lib/graphics/face-map';
import { useLocalizer } from '~/lib/localizer-context';
import {
  FACE_ZONES,
  type FaceZone,
  type LesionMark,
  listZoneLesions,
} from '~/models/records/facial-assessment';
import { formatFieldValue } from '~/services/describe/fields';
import { formatOption, formatOptionList } from '~/services/describe/options';

/** Two views, because Yoga applies aspectRatio before maxWidth. */
function FaceFrame({ children }: { children: ReactNode }) {
  return (
    <View className="w-full self-center" style={{ maxWidth: FACE_WIDTH }}>
      <View style={{ aspectRatio: FACE_WIDTH / FACE_HEIGHT }}>{children}</View>
    </View>
  );
}

function toPercent(value: number, total: number): DimensionValue {
  return `${(value / total) * 100}%`;
}

/** The face with its marked zones. A screen reader hears the zones and their lesions. */
export function FaceMap({ marks }: { marks: LesionMark[] }) {
  const localizer = useLocalizer();
  return (
    <View
      role="img"
      accessible
      aria-label={formatFieldValue('lesionMarks', marks, localizer) || localizer.t('facial.nothingMarked')}
    >
      <FaceFrame>
        <SvgXml
          xml={drawFaceMap({ markedZones: marks.map((mark) => mark.zone) }).source}
          width="100%"
          height="100%"
        />
      </FaceFrame>
    </View>
  );
}

interface FaceZonePickerProps {
  marks: LesionMark[];
  selectedZone: FaceZone | null;
  onSelect: (zone: FaceZone) => void;
}

/** The face with a button over each zone. */
export function FaceZonePicker({ marks, selectedZone, onSelect }: FaceZonePickerProps) {
  const localizer = useLocalizer();
  const describeZone = (zone: FaceZone) =>
    `${formatOption(localizer, 'zone', zone)}: ${formatOptionList(localizer, 'lesions', listZoneLesions(marks, zone)) || localizer.t('facial.nothingMarked')}`;

  return (
    <FaceFrame>
      <View aria-hidden className="flex-1">
        <SvgXml
          xml={
            drawFaceMap({ markedZones: marks.map((mark) => mark.zone), selectedZone, showsAllZones: true })
              .source
          }
          width="100%"
          height="100%"
        />
      </View>
      {FACE_ZONES.flatMap((zone) =>
        ZONE_GEOMETRY[zone].touchAreas.map(([x, y, width, height], index) => (
          <Pressable
            key={`${zone}/${index}`}
            role="button"
            aria-label={describeZone(zone)}
            aria-expanded={zone === selectedZone}
            onPress={() => onSelect(zone)}
            className="absolute rounded-3xl active:bg-primary/10"
            style={{
              left: toPercent(x, FACE_WIDTH),
              top: toPercent(y, FACE_HEIGHT),
              width: toPercent(width, FACE_WIDTH),
              height: toPercent(height, FACE_HEIGHT),
            }}
          />
        )),
      )}
    </FaceFrame>
  );
}
