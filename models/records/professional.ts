import { defaultToBlank, defineRecordData, requireText, shortText } from './fields';

/** The editable part of the account. Its record id is the account id. */
export const professionalSchema = defineRecordData({
  name: requireText(shortText),
  businessName: defaultToBlank(shortText),
  licenseNo: defaultToBlank(shortText),
});
