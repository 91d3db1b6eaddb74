import { analyzePhoto } from '@/api';
import type { UserData } from '@/sync';

import type { CheckKind } from '../checkKinds';

// Allows for an upload on a weak signal before the server's own limit of 40 s.
export const ANALYSIS_TIMEOUT_MS = 55_000;

export interface Photo {
  uri: string;
  kind: CheckKind;
}

export type AnalysisStage = 'upload' | 'analysis' | 'pull';

export class AnalysisTimeoutError extends Error {}

/** Turns one photo into a stored check. A retry skips the stages that have succeeded. */
export class AnalysisJob {
  private readonly cancellation = new AbortController();
  private photoKey?: string;
  private checkId?: string;

  constructor(
    readonly photo: Photo,
    private readonly userData: UserData,
    private readonly onStageChange: (stage: AnalysisStage) => void,
  ) {}

  /** Returns the check's id once the check is in the local database. */
  async runAttempt(): Promise<string> {
    const timeoutSignal = AbortSignal.timeout(ANALYSIS_TIMEOUT_MS);
    try {
      return await this.runStages(AbortSignal.any([this.cancellation.signal, timeoutSignal]));
    } catch (cause) {
      if (!timeoutSignal.aborted) throw cause;
      throw new AnalysisTimeoutError(`analysis exceeded ${ANALYSIS_TIMEOUT_MS} ms`, { cause });
    }
  }

  cancelRequests(): void {
    this.cancellation.abort();
  }

  private reportStage(stage: AnalysisStage): void {
    if (!this.cancellation.signal.aborted) this.onStageChange(stage);
  }

  private async runStages(signal: AbortSignal): Promise<string> {
    const { attachments, sync } = this.userData;
    const { uri, kind } = this.photo;

    this.reportStage('upload');
    this.photoKey ??= await attachments.uploadFile(uri, signal);
    await attachments.storeCopy(uri, this.photoKey, 'jpg');
    // The server rates against its own copy of the triggers, so queued edits are pushed first.
    await sync.syncNow();

    this.reportStage('analysis');
    const body = { photoKey: this.photoKey, kind };
    this.checkId ??= (await analyzePhoto({ body, signal })).data.id;

    this.reportStage('pull');
    await sync.syncNow();
    return this.checkId;
  }
}
