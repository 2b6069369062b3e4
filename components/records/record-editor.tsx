import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, FormProvider, useForm } from 'react-hook-form';

import { FormScreen } from '~/components/form/form-screen';
import { createResolver } from '~/components/form/resolver';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { BackButton, navigateBack } from '~/components/ui/screen';
import { showToast } from '~/components/ui/toast';
import { useLocalizer } from '~/lib/localizer-context';
import { type JsonObject } from '~/models/json';
import type { RecordData, RecordType } from '~/models/records';
import { getBlankData, hasContent } from '~/models/records/blank-data';
import { validateRecordData, type ValidationIssue, type ValidationResult } from '~/models/records/validation';
import { useAccount } from '~/providers/account';
import { usePreloadRecordScreen } from '~/providers/screen-queries';

import { DraftLine } from './draft-line';
import { PendingWorkContext, useFormSubject } from './form-context';
import { enqueueFormWork } from './form-work';
import { SaveActions } from './save-actions';
import { useDraft } from './use-draft';

/** Lets a flow with several steps reuse a form. */
export interface FormFlowProps {
  header?: ReactNode;
  submitLabel?: string;
  onBack?: () => void;
  /** Adds a Skip button. Saving a form with nothing filled in then skips too. */
  onSkip?: () => void;
  /** Defaults to going back. */
  onSaved?: (recordId: string) => void;
}

export interface RecordEditorProps<Type extends RecordType> extends FormFlowProps {
  type: Type;
  title: string;
  /** The values of a record that does not exist yet. */
  defaults?: Partial<RecordData<Type>>;
  /** Values that she has just chosen on another screen. They override a resumed draft. */
  presets?: Partial<RecordData<Type>>;
  /** Checks that need more than the record itself. */
  findIssues?: (data: RecordData<Type>) => ValidationIssue[];
  getChangesOnSave?: (data: RecordData<Type>) => Partial<RecordData<Type>>;
  /** Stays in view above the Save button. */
  footerNotice?: ReactNode;
  children: ReactNode;
}

export function RecordEditor<Type extends RecordType>(props: RecordEditorProps<Type>) {
  const { type, title, defaults, presets, onSaved = navigateBack } = props;
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const { writer } = useAccount();
  const preloadRecordScreen = usePreloadRecordScreen();
  const runWhenFocused = useRunWhenFocused();
  const subject = useFormSubject();
  const { id, draftKey, record } = subject;

  const [storedValues] = useState<JsonObject>(
    () => record?.data ?? { ...getBlankData(type), ...defaults, ...presets },
  );
  const [resumedDraft, setResumedDraft] = useState(subject.draft);
  const isSaved = useRef(false);
  const baseline = { ...storedValues, ...resumedDraft?.original };

  function validateValues(values: FieldValues): ValidationResult<FieldValues> {
    const result = validateRecordData(type, values, today);
    const data = result.success ? result.data : (values as RecordData<Type>);
    const issues = [...(result.success ? [] : result.issues), ...(props.findIssues?.(data) ?? [])];
    return issues.length > 0 ? { success: false, issues } : result;
  }

  const form = useForm<FieldValues>({
    defaultValues: { ...storedValues, ...subject.draft?.changes, ...presets },
    resolver: createResolver(validateValues, localizer),
    shouldFocusError: false,
  });
  // Fields subscribe to their own state. A stable context keeps one change from redrawing them all.
  const [formMethods] = useState(() => ({ ...form }));
  const draft = useDraft(form, subject, baseline);
  // The work can outlast the form, as when she goes back while a photo is being encoded.
  const runFieldWork = (task: () => Promise<void>) =>
    enqueueFormWork(() => task().then(draft.storeCurrentValues));

  /** Returns false when the form is invalid. It repeats if input arrives meanwhile, as an autocorrection can. */
  async function saveCurrentValues(original: JsonObject): Promise<boolean> {
    const typedValues = JSON.stringify(form.getValues());
    const result = validateValues(form.getValues());
    if (!result.success) return false;
    const changes = { ...result.data, ...props.getChangesOnSave?.(result.data as RecordData<Type>) };
    const clientId = type === 'client' ? id : draftKey.clientId;
    // The write path applies only the fields in which `changes` differs from `original`.
    await writer.saveRecord<RecordType>({ type, id, clientId, changes, original, draftKey });
    await preloadRecordScreen({ type, id });
    return typedValues === JSON.stringify(form.getValues()) || saveCurrentValues(changes);
  }

  async function saveAndClose(): Promise<void> {
    const result = validateValues(form.getValues());
    if (!record && result.success && !hasContent(type, result.data)) {
      return props.onSkip ? props.onSkip() : showToast(t('form.nothingToSave'), 'error');
    }
    isSaved.current = await draft.replaceDraftWith(() => saveCurrentValues(baseline));
    // Submitting an invalid form shows its errors.
    if (!isSaved.current) return form.handleSubmit(() => undefined)();
    runWhenFocused(() => onSaved(id));
    showToast(t('common.saved'));
  }

  async function submitForm(): Promise<void> {
    if (!isSaved.current) await enqueueFormWork(saveAndClose);
  }

  function discardDraft(): void {
    form.reset(storedValues);
    setResumedDraft(null);
    draft.deleteDraft();
  }

  const footer = (
    <>
      {props.footerNotice}
      <SaveActions submitLabel={props.submitLabel} onSave={submitForm} onSkip={props.onSkip} />
    </>
  );

  return (
    <FormProvider {...formMethods}>
      <FormScreen title={title} leftAction={<BackButton onPress={props.onBack} />} footer={footer}>
        {props.header}
        <DraftLine status={draft.status} resumedAt={resumedDraft?.updatedAt} onDiscard={discardDraft} />
        <PendingWorkContext value={runFieldWork}>{props.children}</PendingWorkContext>
      </FormScreen>
    </FormProvider>
  );
}
