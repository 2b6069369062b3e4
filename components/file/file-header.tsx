import { Linking, View } from 'react-native';

import { CautionNotice } from '~/components/medical/caution-notice';
import { MedicalAlert } from '~/components/medical/medical-alert';
import { ConflictNotices } from '~/components/records/conflict-notices';
import { useAction } from '~/components/shell/use-action';
import { Avatar } from '~/components/ui/avatar';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { NameHeading, Text } from '~/components/ui/text';
import { MailIcon, PhoneIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { findRoutineCautions, listFindings } from '~/models/cautions';
import { calculateAge, toLocalDate } from '~/models/dates';
import { getFullName } from '~/models/records/client';
import { describeLastVisit } from '~/services/describe/visits';
import { type ClientFile, toCautionSources } from '~/services/queries/client-file';

function ContactChips({ phone, email }: { phone: string; email: string }) {
  const { t } = useLocalizer();
  const { runAction } = useAction({ fallbackMessage: t('file.noContactApp') });
  const openUrl = (url: string) => void runAction(() => Linking.openURL(url));
  if (phone === '' && email === '') return null;
  return (
    <ChipGroup label={t('file.contact')}>
      {phone !== '' && (
        <Chip
          role="link"
          icon={PhoneIcon}
          label={phone}
          accessibleName={t('file.call', { phone })}
          onPress={() => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {email !== '' && (
        <Chip
          role="link"
          icon={MailIcon}
          label={t('file.write')}
          onPress={() => openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      )}
    </ChipGroup>
  );
}

/** Who she is and what to avoid. It stands above every tab of the file. */
export function FileHeader({ file }: { file: ClientFile }) {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const isCompact = useIsCompact();
  const { firstName, lastName, birthDate, phone, email } = file.client.data;
  const subtitle = joinParts(
    birthDate && t('clients.age', { count: calculateAge(birthDate, toLocalDate(today)) }),
    file.phototype !== null && t('file.phototype', { numeral: t(`phototypeNumerals.${file.phototype}`) }),
    describeLastVisit(file, localizer),
  );

  return (
    <>
      <View className="flex-row items-center gap-3">
        {!isCompact && <Avatar isLarge names={[firstName, lastName]} />}
        <View className="flex-1">
          <NameHeading name={getFullName(file.client.data)} />
          <Text variant="small">{subtitle}</Text>
        </View>
      </View>
      <MedicalAlert history={file.latest.medicalHistory} />
      <CautionNotice
        subject="routine"
        findings={findRoutineCautions(listFindings(toCautionSources(file.latest)))}
      />
      <ConflictNotices records={file.conflictedRecords} />
      <ContactChips phone={phone} email={email} />
    </>
  );
}
