import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { TRANSLATIONS } from '~/lib/i18n';
import type { Language } from '~/models/auth';
import { addCalendarDays, toDateString, toLocalDate } from '~/models/dates';
import { TEST_PASSWORD } from '~/test/support/api-client';
import { createTestLocalizer } from '~/test/support/test-localizer';

import { readPdf } from './read-pdf';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app by roles and labels, as a screen reader would. */
export function createAppDriver(page: Page, language: Language = 'en') {
  const messages = TRANSLATIONS[language];
  const getControl = (role: Role, name: Name) => page.getByRole(role, { name, exact: true });
  const getText = (text: Name) => page.getByText(text).filter({ visible: true });
  const pressControl = (role: Role, name: Name) => getControl(role, name).click();
  const pressButton = (name: Name) => pressControl('button', name);
  const waitForText = (text: Name) => expect(getText(text).first()).toBeVisible();

  /** Presses the first tile, card or row whose text includes `text`. */
  const pressCard = (text: string) =>
    page
      .getByRole('button')
      .filter({ hasText: new RegExp(text) })
      .first()
      .click();

  async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel))
      await getControl('textbox', label).last().fill(value);
  }

  async function saveForm(
    valuesByLabel: Record<string, string> = {},
    label = messages.common.save,
  ): Promise<void> {
    await fillFields(valuesByLabel);
    await pressButton(label);
    await expect(getControl('button', label)).toBeHidden();
  }

  async function submitCredentials(email: string, password = TEST_PASSWORD): Promise<void> {
    await fillFields({ [messages.auth.email]: email, [messages.auth.password]: password });
    await pressButton(messages.auth.signIn.submit);
  }

  async function openHome(): Promise<void> {
    await page.goto('/');
    await expect(page.getByRole('searchbox')).toBeVisible();
  }

  /** Picks a day in the open calendar, which shows the month of `shownDay`. */
  async function pickCalendarDay(dayOffset: number, shownDay = new Date()): Promise<void> {
    const day = toLocalDate(addCalendarDays(toDateString(new Date()), dayOffset));
    const monthOffset =
      (day.getFullYear() - shownDay.getFullYear()) * 12 + day.getMonth() - shownDay.getMonth();
    for (let step = 0; step < Math.abs(monthOffset); step++)
      await pressButton(monthOffset > 0 ? messages.form.nextMonth : messages.form.previousMonth);
    await pressControl('radio', createTestLocalizer().formatLongDate(day));
  }

  return {
    page,
    messages,
    getControl,
    getText,
    pressControl,
    pressButton,
    pressCard,
    waitForText,
    fillFields,
    saveForm,
    submitCredentials,
    openHome,
    pickCalendarDay,

    async signIn(email: string): Promise<void> {
      await page.goto('/');
      await submitCredentials(email);
      await expect(getText(messages.sync.summary.synced)).toBeVisible({ timeout: 300_000 });
    },

    async addClient(firstName = 'Ana', lastName = 'Ruiz', otherValues = {}): Promise<void> {
      await pressButton(messages.clients.add);
      await saveForm({
        [messages.fields.client.firstName]: firstName,
        [messages.fields.client.lastName]: lastName,
        ...otherValues,
      });
    },

    async capturePhoto(): Promise<void> {
      // In a browser, expo-camera reports readiness before the first frame, and refuses a capture until then.
      await page.waitForFunction(
        () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
      );
      await pressButton(messages.photos.capture);
    },

    async openClient(name: string): Promise<void> {
      await openHome();
      await page.getByRole('searchbox').fill(name);
      await pressCard(name);
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    async pickPhotos(images: Buffer[]): Promise<void> {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(messages.photos.library),
      ]);
      await chooser.setFiles(
        images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
      await expect(getControl('button', messages.photos.library)).not.toHaveAttribute('aria-busy', 'true');
    },

    async drawSignature(): Promise<void> {
      const pad = (await getControl('img', messages.consent.pad).boundingBox())!;
      for (let step = 0; step < 40; step++) {
        await page.mouse.move(
          pad.x + 50 + step * 4 + 18 * Math.cos(step / 1.6),
          pad.y + pad.height * 0.58 + (44 - step) * Math.sin(step / 1.6),
        );
        if (step === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },

    async downloadPdf(buttonName: string) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 90_000 }),
        pressButton(buttonName),
      ]);
      const bytes = await readFile(await download.path());
      return { fileName: download.suggestedFilename(), bytes, ...(await readPdf(bytes)) };
    },

    /** Lists the photo and signature files on the device. */
    listMediaFiles: () =>
      page.evaluate(async () => {
        const entries = await Array.fromAsync((await navigator.storage.getDirectory()).values());
        const directories = entries.filter((entry) => entry.name.startsWith('media-'));
        const listFiles = (directory) =>
          Array.fromAsync(directory.keys()).catch((error) => {
            // Deleting the account can remove the directory between the two listings.
            if (error.name === 'NotFoundError') return [];
            throw error;
          });
        return (await Promise.all(directories.map(listFiles))).flat();
      }),
  };
}
