import { dateString, defaultToNull, defineRecordData, longText, recordId, requireText } from './fields';

export const progressNoteSchema = defineRecordData({
  date: dateString,
  text: requireText(longText),
  consultationId: defaultToNull(recordId),
});
