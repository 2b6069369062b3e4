import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MediaImage } from '~/components/photos/media-image';
import { PhotoViewer } from '~/components/photos/photo-viewer';
import { Slider } from '~/components/ui/slider';
import { Text } from '~/components/ui/text';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { toLocalDate } from '~/models/dates';
import type { PhotoPair } from '~/models/photo-comparison';

const MIN_DAYS_SHOWN_AS_WEEKS = 14;
/** Horizontal points before a drag starts, so that a vertical swipe still scrolls. */
const DRAG_THRESHOLD = 8;

function PairCaptions({ before, after }: PhotoPair) {
  const { t, formatShortDate } = useLocalizer();
  const dayCount = differenceInCalendarDays(toLocalDate(after.date), toLocalDate(before.date));
  const interval =
    dayCount < MIN_DAYS_SHOWN_AS_WEEKS
      ? t('progress.daysLater', { count: dayCount })
      : t('progress.weeksLater', { weeks: Math.round(dayCount / 7) });
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant="small">{formatShortDate(before.date)}</Text>
      <Text variant="small" className="flex-1 text-right">
        {joinParts(formatShortDate(after.date), dayCount > 0 && interval)}
      </Text>
    </View>
  );
}

export function SideBySideView({ pair, size }: { pair: PhotoPair; size: 'thumbnail' | 'full' }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { t } = useLocalizer();
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {(['before', 'after'] as const).map((side, index) => (
          <Pressable
            key={side}
            role="button"
            aria-label={t(`progress.${side}`)}
            onPress={() => setOpenIndex(index)}
            className="aspect-[3/4] flex-1 overflow-hidden rounded-xl active:opacity-70"
          >
            <MediaImage mediaId={pair[side].id} label={t(`progress.${side}`)} size={size} />
          </Pressable>
        ))}
      </View>
      <PairCaptions {...pair} />
      {openIndex !== null && (
        <PhotoViewer
          photoIds={[pair.before.id, pair.after.id]}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

/** Lays the earlier photo over the later one, up to a divider that a drag or the slider moves. */
export function OverlayView({ pair }: { pair: PhotoPair }) {
  const { t } = useLocalizer();
  const [percent, setPercent] = useState(50);
  const [width, setWidth] = useState(0);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setPercent(Math.round(Math.min(Math.max(x / width, 0), 1) * 100)));
  return (
    <View>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          collapsable={false}
          className="aspect-square overflow-hidden rounded-2xl"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <MediaImage mediaId={pair.after.id} label={t('progress.after')} size="full" />
          <View
            className="absolute inset-y-0 left-0 overflow-hidden border-r-2 border-background"
            style={{ width: `${percent}%` }}
          >
            <View className="h-full" style={{ width }}>
              <MediaImage mediaId={pair.before.id} label={t('progress.before')} size="full" />
            </View>
          </View>
        </View>
      </GestureDetector>
      <Slider
        label={t('progress.divider')}
        valueText={`${percent}%`}
        value={percent}
        max={100}
        onChange={setPercent}
      />
      <PairCaptions {...pair} />
    </View>
  );
}
