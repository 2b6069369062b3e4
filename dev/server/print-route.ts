import { chromium } from '@playwright/test';
import type { FastifyInstance } from 'fastify';

import { findChromium } from '~/dev/chromium';
import { isLoopbackHost } from '~/server/config';

const MAX_HTML_BYTES = 100 * 1024 * 1024;

export async function printHtmlToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Gives the browser preview what expo-print gives a phone. Only this machine can call it. */
export function registerPrintRoute(app: FastifyInstance): void {
  app.post<{ Body: string }>('/dev/print', { bodyLimit: MAX_HTML_BYTES }, async (request, reply) => {
    if (!isLoopbackHost(request.ip)) return reply.callNotFound();
    const pdf = await printHtmlToPdf(request.body).catch((error: Error) => {
      console.error(error.message);
      throw error;
    });
    return reply.type('application/pdf').send(pdf);
  });
}
