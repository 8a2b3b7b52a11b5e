import { mkdirSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

/** Drives the transfer page with real files, as a user does. */
export class TransferPage {
  readonly inputDirectory = mkdtempSync(path.join(tmpdir(), 'hearmark-inputs-'));

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async createForPage(page: Page) {
    return new TransferPage(page, await page.context().newCDPSession(page));
  }

  /** Creates a sparse file, which takes no time or space at any size. */
  createFile(name: string, sizeBytes = 1_000) {
    const filePath = path.join(this.inputDirectory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, '');
    truncateSync(filePath, sizeBytes);
    return filePath;
  }

  deleteFiles() {
    rmSync(this.inputDirectory, { recursive: true, force: true });
  }

  async dragFiles(...filePaths: string[]) {
    await this.dispatchDragEvent('dragEnter', filePaths);
    await this.dispatchDragEvent('dragOver', filePaths);
  }

  async dropFiles(...filePaths: string[]) {
    await this.dragFiles(...filePaths);
    await this.dispatchDragEvent('drop', filePaths);
  }

  /** Null removes the limit. */
  async limitUploadRate(bytesPerSecond: number | null) {
    await this.session.send('Network.enable');
    await this.session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSecond ?? -1,
    });
  }

  getRow(text: string) {
    return this.page.getByRole('listitem').filter({ hasText: text });
  }

  private async dispatchDragEvent(type: 'dragEnter' | 'dragOver' | 'drop', files: string[]) {
    const data = { items: [], files, dragOperationsMask: 1 };
    await this.session.send('Input.dispatchDragEvent', { type, x: 160, y: 200, data });
  }
}
