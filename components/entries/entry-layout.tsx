import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConflictNotices } from '~/components/records/conflict-notices';
import { getClientPath, getFormPath, navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { EditButton, EditIconButton } from '~/components/subscription/edit-buttons';
import { Button } from '~/components/ui/button';
import { requestDeleteConfirmation } from '~/components/ui/confirm-dialog';
import { navigateBack, ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { TrashIcon, UserRoundIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord, EntryType } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { getEntryDate } from '~/models/records/entry-date';
import { useAccount } from '~/providers/account';
import { summarizeEntry } from '~/services/describe/summaries';

import { EntryBadge } from './status-badges';

export interface EntryViewProps<Type extends EntryType> {
  entry: AppRecord<Type>;
  client: AppRecord<'client'>;
}

export function OpenFileButton({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  return (
    <Button
      variant="secondary"
      icon={UserRoundIcon}
      label={t('entries.openFile')}
      onPress={() => router.dismissTo(getClientPath(clientId))}
    />
  );
}

function DeleteEntryButton({ entry }: { entry: AppRecord<EntryType> }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { writer } = useAccount();
  const { runAction } = useAction();
  const runWhenFocused = useRunWhenFocused();
  const label = t(`entries.${entry.type}.delete`);

  async function deleteEntry(): Promise<void> {
    const names = { title: summarizeEntry(entry, localizer).title, date: formatDate(getEntryDate(entry)) };
    const hasPhotos = 'photoIds' in entry.data && entry.data.photoIds.length > 0;
    const message = t(hasPhotos ? 'entries.deleteWithPhotosMessage' : 'entries.deleteMessage', names);
    if (!(await requestDeleteConfirmation(t, { title: label, message }))) return;
    await writer.deleteRecord(entry);
    runWhenFocused(navigateBack);
    showToast(t('common.deleted'));
  }

  return (
    <EditButton variant="dangerLink" icon={TrashIcon} label={label} onPress={() => runAction(deleteEntry)} />
  );
}

interface EntryLayoutProps extends EntryViewProps<EntryType> {
  /** Defaults to the entry's date. */
  heading?: string;
  subtitle?: string;
  aboveHeading?: ReactNode;
  /** Defaults to a button that opens the client's file. */
  footer?: ReactNode;
  canEdit?: boolean;
  canDelete?: boolean;
  children: ReactNode;
}

/** The screen of one dated entry, with its edit and delete actions. */
export function EntryLayout({
  entry,
  client,
  heading,
  subtitle,
  aboveHeading,
  footer = <OpenFileButton clientId={client.id} />,
  canEdit = true,
  canDelete = true,
  children,
}: EntryLayoutProps) {
  const { t, formatFieldDate } = useLocalizer();
  return (
    <ScrollScreen
      title={t(`records.${entry.type}`)}
      footer={footer}
      rightAction={
        canEdit && (
          <EditIconButton
            label={t('common.edit')}
            onPress={() => navigateTo(getFormPath(client.id, entry.type, entry.id))}
          />
        )
      }
    >
      {aboveHeading}
      <View>
        <Heading variant="display">{heading ?? formatFieldDate(getEntryDate(entry))}</Heading>
        <Text variant="small" className="mt-1">
          {joinParts(getFullName(client.data), subtitle)}
        </Text>
        <EntryBadge entry={entry} />
      </View>
      <ConflictNotices records={[entry]} />
      {children}
      {canDelete && <DeleteEntryButton entry={entry} />}
    </ScrollScreen>
  );
}
