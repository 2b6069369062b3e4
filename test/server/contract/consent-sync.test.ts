import { randomUUID } from 'node:crypto';

import type { PushedRecord } from '~/models/sync/wire';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildEdit, buildInstant, buildRecord } from '~/test/support/wire-records';

const draft = buildRecord('consentForm', randomUUID(), {
  title: 'Peel',
  body: 'I agree.',
  procedure: 'Peel',
  status: 'draft',
});
const signAsClient = (clientSignatureId: string, minute: number) =>
  buildEdit(draft, { status: 'client_signed', clientSignatureId }, minute);
const completeForm = (form: PushedRecord, proSignatureId: string, minute: number) =>
  buildEdit(form, { status: 'completed', proSignatureId }, minute);
const completed = completeForm(signAsClient('client-a', 1), 'pro-a', 2);

describe.each(STORAGE_FACTORIES)('consent forms on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);

  async function pullSignatures(): Promise<string[]> {
    const forms = (await fixture.user.pullAllRecords()).filter((form) => form.deletedAt === null);
    return forms.map(({ data }) => `${data.clientSignatureId}+${data.proSignatureId}`).sort();
  }

  test.each([
    ['an edit', buildEdit(completed, { body: 'Changed.' }, 9)],
    ['a newer draft', buildEdit(draft, { body: 'Changed.' }, 9)],
    ['a push without a base', { ...buildEdit(completed, { body: 'Changed.' }, 9), base: undefined }],
    ['a deletion', { ...completed, updatedAt: buildInstant(9), deletedAt: buildInstant(9) }],
  ])('%s does not change a completed form', async (_case, record) => {
    await fixture.user.pushRecords([completed]);
    const expectedRecords = await fixture.user.pullAllRecords();
    expect(await fixture.user.pushRecords([record])).toMatchObject([{ status: 'conflict' }]);
    expect(await fixture.user.pullAllRecords()).toEqual(expectedRecords);
  });

  test('an older completed form beats a newer draft', async () => {
    await fixture.user.pushRecords([buildEdit(draft, { body: 'Changed.' }, 9)]);
    await fixture.user.pushRecords([completed]);
    expect(await fixture.user.pullAllRecords()).toMatchObject([
      { data: { status: 'completed', body: 'I agree.' } },
    ]);
  });

  test('a form signed only by the professional is refused', async () => {
    const [result] = await fixture.user.pushRecords([completeForm(draft, 'pro-a', 1)]);
    expect(result?.reason).toBe('status: signatureMismatch');
  });

  test('a losing copy with its own signature is kept once', async () => {
    await fixture.user.pushRecords([completed]);
    await fixture.user.pushRecords([signAsClient('client-b', 9)]);
    await fixture.user.pushRecords([signAsClient('client-b', 9)]);
    expect(await pullSignatures()).toEqual(['client-a+pro-a', 'client-b+null']);
  });

  test('a stored signature that loses is kept', async () => {
    await fixture.user.pushRecords([signAsClient('client-b', 9)]);
    await fixture.user.pushRecords([completed]);
    expect(await pullSignatures()).toEqual(['client-a+pro-a', 'client-b+null']);
  });

  test('three countersignatures of one form are all kept', async () => {
    for (const signatureId of ['pro-a', 'pro-b', 'pro-c']) {
      await fixture.user.pushRecords([completeForm(signAsClient('client-a', 1), signatureId, 2)]);
    }
    expect(await pullSignatures()).toEqual(['client-a+pro-a', 'client-a+pro-b', 'client-a+pro-c']);
  });

  test('a form completed offline survives the deletion of its draft', async () => {
    await fixture.user.pushRecords([{ ...draft, deletedAt: buildInstant(9) }]);
    await fixture.user.pushRecords([completed]);
    expect(await pullSignatures()).toEqual(['client-a+pro-a']);
  });

  test('deleting a draft does not delete a signature made meanwhile', async () => {
    await fixture.user.pushRecords([signAsClient('client-a', 1)]);
    await fixture.user.pushRecords([{ ...draft, deletedAt: buildInstant(9) }]);
    expect(await pullSignatures()).toEqual(['client-a+null']);
  });

  test('a further edit to a draft keeps the text that lost earlier', async () => {
    const titleEdit = buildEdit(draft, { title: 'Newer title' }, 2);
    await fixture.user.pushRecords([draft, buildEdit(draft, { guardianName: 'Rosa' }, 1), titleEdit]);
    await fixture.user.pushRecords([buildEdit(titleEdit, { title: 'Newest title' }, 3)]);
    const [form] = await fixture.user.pullAllRecords();
    expect(form?.data.conflicts).toContainEqual(
      expect.objectContaining({ field: 'guardianName', value: 'Rosa' }),
    );
  });

  test('two edited drafts do not merge, and the losing text is kept', async () => {
    await fixture.user.pushRecords([draft, buildEdit(draft, { body: 'Older body.' }, 1)]);
    await fixture.user.pushRecords([buildEdit(draft, { title: 'Newer title' }, 2)]);
    const [form] = await fixture.user.pullAllRecords();
    expect(form?.data).toMatchObject({ title: 'Newer title', body: 'I agree.' });
    expect(form?.data.conflicts).toContainEqual(
      expect.objectContaining({ field: 'body', value: 'Older body.' }),
    );
  });
});
