import { useState } from 'react';
import { View } from 'react-native';

import { SECTION_ICONS } from '~/components/records/section-icons';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { Button } from '~/components/ui/button';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { ProgressBar } from '~/components/ui/progress-bar';
import { ScrollScreen } from '~/components/ui/screen';
import { NameHeading, Text } from '~/components/ui/text';
import { FileDownIcon, ImageIcon } from '~/lib/icons';
import { toggleItem } from '~/lib/lists';
import { useLocalizer } from '~/lib/localizer-context';
import { SECTION_TYPES, type SectionType } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { useRecord } from '~/providers/queries';

import { usePdfExport } from './use-pdf-export';

export function ExportScreen({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  const query = useRecord('client', clientId);
  const [sections, setSections] = useState<readonly SectionType[]>(SECTION_TYPES);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const { startExport, isBusy, progress, errorMessage } = usePdfExport();
  if (!query.data) return <PlaceholderScreen title={t('pdf.title')} query={query} />;

  const areAllSelected = sections.length === SECTION_TYPES.length;
  const footer = (
    <>
      {errorMessage !== null && <Notice tone="alert" message={errorMessage} />}
      {isBusy && <ProgressBar label={t('pdf.generating')} fraction={progress} />}
      <Button
        icon={FileDownIcon}
        label={t(errorMessage === null ? 'pdf.generate' : 'common.retry')}
        isBusy={isBusy}
        disabled={sections.length === 0}
        onPress={() => startExport({ clientId, sections, includesPhotos })}
      />
    </>
  );

  return (
    <ScrollScreen title={t('pdf.title')} footer={footer}>
      <View>
        <NameHeading name={getFullName(query.data.data)} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small">{t('pdf.chooseSections')}</Text>
          <Button
            variant="link"
            label={t(areAllSelected ? 'pdf.selectNone' : 'pdf.selectAll')}
            onPress={() => setSections(areAllSelected ? [] : SECTION_TYPES)}
          />
        </View>
        {SECTION_TYPES.map((section) => (
          <ListRow
            key={section}
            icon={SECTION_ICONS[section]}
            title={t(`sections.${section}`)}
            isChecked={sections.includes(section)}
            onPress={() => setSections(toggleItem(sections, section))}
          />
        ))}
        <ListRow
          icon={ImageIcon}
          title={t('photos.title')}
          summary={t('pdf.photosHint')}
          isChecked={includesPhotos}
          onPress={() => setIncludesPhotos(!includesPhotos)}
        />
      </View>
    </ScrollScreen>
  );
}
