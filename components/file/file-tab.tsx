import { View } from 'react-native';

import { SECTION_ICONS } from '~/components/records/section-icons';
import { getClientPath, getFormPath, getSectionPath, navigateTo } from '~/components/shell/routes';
import { useOpenRecord } from '~/components/shell/use-open-record';
import { useHasPainted } from '~/components/ui/below-fold';
import { Card } from '~/components/ui/card';
import { FieldList } from '~/components/ui/field-list';
import { Icon } from '~/components/ui/icon';
import { Heading, Text } from '~/components/ui/text';
import { TileGrid } from '~/components/ui/tile';
import { FileDownIcon, PencilLineIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { type AppRecord, SECTION_TYPES, type SectionType } from '~/models/records';
import { useIsEditingLocked } from '~/providers/account';
import type { Draft } from '~/services/db/drafts';
import { listRecordedFields } from '~/services/describe/fields';
import type { ClientFile } from '~/services/queries/client-file';

import { DeleteClientButton } from './delete-client-button';
import { FirstVisitOffer } from './first-visit-offer';
import { summarizeSection } from './section-summaries';

const FIRST_FRAME_TILE_COUNT = 6;
const TILE_SECTIONS = SECTION_TYPES.filter((section) => section !== 'client');

function DraftCard({ clientId, draft }: { clientId: string; draft: Draft }) {
  const { t, formatRelativeDateTime } = useLocalizer();
  return (
    <Card
      onPress={() => navigateTo(getFormPath(clientId, draft.type as SectionType, draft.recordId))}
      className="flex-row items-center gap-3 border-dashed border-input"
    >
      <Icon icon={PencilLineIcon} />
      <View className="flex-1">
        <Text variant="label" color="primary">
          {t('drafts.resume')}
        </Text>
        <Text variant="small">
          {joinParts(t(`records.${draft.type}`), formatRelativeDateTime(draft.updatedAt))}
        </Text>
      </View>
    </Card>
  );
}

function LatestConsultationCard({ consultation }: { consultation: AppRecord<'consultation'> }) {
  const { t, formatRelativeDate } = useLocalizer();
  const openRecord = useOpenRecord();
  const { at, treatment, reason, plan } = consultation.data;
  return (
    <Card onPress={() => openRecord(consultation)} className="px-3.5">
      <Text variant="small">{t('file.lastSession', { date: formatRelativeDate(at) })}</Text>
      <Text variant="label" numberOfLines={2}>
        {treatment || reason || t('records.consultation')}
      </Text>
      {plan !== '' && (
        <Text variant="small" numberOfLines={2}>
          {t('fields.consultation.plan')}: {plan}
        </Text>
      )}
    </Card>
  );
}

export function FileTab({ file }: { file: ClientFile }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const hasPainted = useHasPainted();
  const isLocked = useIsEditingLocked();
  const { client, latest, drafts } = file;
  const generalData = listRecordedFields(client, localizer, ['firstName', 'lastName']);

  const sectionTiles = TILE_SECTIONS.map((section) => ({
    icon: SECTION_ICONS[section],
    title: t(`sections.${section}`),
    summary: summarizeSection(section, file, localizer),
    // An empty section opens straight on its form.
    path: latest[section] || isLocked ? getSectionPath(client.id, section) : getFormPath(client.id, section),
  }));
  const exportTile = {
    icon: FileDownIcon,
    title: t('pdf.title'),
    summary: t('pdf.tileSummary'),
    path: `${getClientPath(client.id)}/export`,
  };

  return (
    <>
      <FirstVisitOffer file={file} />
      {drafts.map((draft) => (
        <DraftCard key={`${draft.type}/${draft.recordId}`} clientId={client.id} draft={draft} />
      ))}
      {latest.consultation && <LatestConsultationCard consultation={latest.consultation} />}
      <TileGrid
        tiles={hasPainted ? [...sectionTiles, exportTile] : sectionTiles.slice(0, FIRST_FRAME_TILE_COUNT)}
      />
      {hasPainted && generalData.length > 0 && (
        <>
          <Heading className="mt-2">{t('sections.client')}</Heading>
          <FieldList fields={generalData} />
        </>
      )}
      {hasPainted && <DeleteClientButton client={client} />}
    </>
  );
}
