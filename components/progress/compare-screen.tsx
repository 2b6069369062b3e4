import { useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { MediaImage } from '~/components/photos/media-image';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { PillSwitch } from '~/components/ui/pill-switch';
import { ScrollScreen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import type { DatedPhoto, PhotoPair } from '~/models/photo-comparison';

import { OverlayView, SideBySideView } from './photo-pair-views';
import { useAssessments } from './use-assessments';

const MODES = ['sideBySide', 'slider'] as const;

interface PhotoChooserProps {
  label: string;
  photos: DatedPhoto[];
  selectedId: string;
  onSelect: (photo: DatedPhoto) => void;
}

function PhotoChooser({ label, photos, selectedId, onSelect }: PhotoChooserProps) {
  const { t, formatShortDate } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <Text variant="label">{label}</Text>
      <FlatList
        horizontal
        data={photos}
        windowSize={3}
        renderItem={({ item, index }) => (
          <Pressable
            role="radio"
            aria-checked={item.id === selectedId}
            aria-label={`${formatShortDate(item.date)}, ${t('photos.position', { number: index + 1, total: photos.length })}`}
            onPress={() => onSelect(item)}
            className="mr-1.5 items-center active:opacity-70"
          >
            <View
              className={`rounded-2xl border-2 p-0.5 ${item.id === selectedId ? 'border-primary' : 'border-transparent'}`}
            >
              <View className="h-20 w-20 overflow-hidden rounded-xl">
                <MediaImage mediaId={item.id} />
              </View>
            </View>
            <Text variant={item.id === selectedId ? 'smallLabel' : 'small'}>
              {formatShortDate(item.date)}
            </Text>
          </Pressable>
        )}
      />
    </View>
  );
}

export function CompareScreen({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  const [mode, setMode] = useState<(typeof MODES)[number]>('sideBySide');
  const [chosenPhotos, setChosenPhotos] = useState<Partial<PhotoPair>>({});
  const query = useAssessments(clientId);
  const title = t('progress.beforeAndAfter');
  if (!query.data?.defaultPair) return <PlaceholderScreen title={title} query={query} />;

  const { photos, defaultPair } = query.data;
  const pair = { ...defaultPair, ...chosenPhotos };
  return (
    <ScrollScreen title={title}>
      <PillSwitch
        isTabList
        label={title}
        choices={MODES.map((value) => ({ value, label: t(`progress.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'slider' ? <OverlayView pair={pair} /> : <SideBySideView pair={pair} size="full" />}
      {(['before', 'after'] as const).map((side) => (
        <PhotoChooser
          key={side}
          label={t(`progress.${side}`)}
          photos={photos}
          selectedId={pair[side].id}
          onSelect={(photo) => setChosenPhotos({ ...chosenPhotos, [side]: photo })}
        />
      ))}
    </ScrollScreen>
  );
}
