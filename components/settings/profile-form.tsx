import { NAME_INPUT_PROPS, TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { Notice } from '~/components/ui/notice';
import { FileTextIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';

function ProfileFields() {
  const { bindField } = useRecordFields('professional');
  return (
    <>
      <TextField {...bindField('name')} {...NAME_INPUT_PROPS} />
      <TextField {...bindField('businessName')} {...NAME_INPUT_PROPS} />
      <TextField {...bindField('licenseNo')} autoCapitalize="characters" autoCorrect={false} />
    </>
  );
}

export function ProfileForm() {
  const { t } = useLocalizer();
  const { id, name, businessName, licenseNo } = useAccount().professional;
  return (
    <RecordForm
      type="professional"
      clientId={null}
      recordId={id}
      defaults={{ name, businessName, licenseNo }}
    >
      <ProfileFields />
      <Notice tone="primary" icon={FileTextIcon} message={t('settings.profileHint')} />
    </RecordForm>
  );
}
