import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Report } from '@/api';
import { showToast } from '@/design-system';
import { useServices } from '@/services';
import type { FileService } from '@/services/files';
import { type UserData, useUserData } from '@/sync';
import { getLocalDate } from '@/time/localDate';

import type { DateRange } from './dateRange';
import { buildReportHtml } from './document/reportHtml';
import { type Paper, PAPER_SIZES } from './layout/paper';
import { readReportRecords } from './reportRecords';

interface ReportRequest {
  range: DateRange;
  paper: Paper;
  /** If it is blank, the report shows the account's email. */
  name: string;
}

// The phone that made a report keeps its HTML, since Android's web view cannot display the PDF.
const getPreviewDirectory = ({ directoryPath }: UserData) => `${directoryPath}/report-previews`;
const getPreviewPath = (userData: UserData, id: string) => `${getPreviewDirectory(userData)}/${id}`;

/** Deletes the HTML of every deleted report, whichever phone deleted it. */
async function prunePreviews(files: FileService, userData: UserData): Promise<void> {
  for (const id of await files.listFileNames(getPreviewDirectory(userData))) {
    const report = await userData.records.findRecord('reports', id);
    if (!report) await files.deleteFile(getPreviewPath(userData, id));
  }
}

/** The mutation prints a report, queues it for upload and returns its id. */
export function useCreateReport() {
  const { createUuid, files, print } = useServices();
  const userData = useUserData();
  const { records, session } = userData;
  return useMutation({
    async mutationFn({ range, paper, name }: ReportRequest) {
      const now = new Date();
      const html = buildReportHtml(await readReportRecords(records, range, now), {
        paper,
        personName: name.trim() || session.user.email,
        today: getLocalDate(now),
      });
      const draft = { ...range, id: createUuid(), createdAt: now.toISOString(), pdfKey: null };
      await prunePreviews(files, userData);
      await files.writeTextFile(getPreviewPath(userData, draft.id), html);
      const pdf = await print.printToPdf({ html, ...PAPER_SIZES[paper] });
      try {
        return await records.saveRecord('reports', draft, { attachmentUri: pdf.uri });
      } finally {
        pdf.delete();
      }
    },
    onError: () => showToast("Couldn't create the report. Please try again."),
  });
}

export function useDeleteReport() {
  const { files } = useServices();
  const userData = useUserData();
  return useMutation({
    async mutationFn(id: string) {
      await userData.records.deleteRecord('reports', id);
      await prunePreviews(files, userData);
    },
  });
}

export interface ReportFiles {
  /** Null unless this phone made the report. */
  html: string | null;
  /** Null until the phone that made the report has uploaded it. */
  pdfUri: string | null;
}

/** Loads a report's files, downloading the PDF if this phone lacks it. */
export function useReportFiles(report: Report): UseQueryResult<ReportFiles> {
  const { files } = useServices();
  const userData = useUserData();
  return useQuery({
    queryKey: ['report-files', report.id],
    queryFn: async () => ({
      html: await files.readTextFile(getPreviewPath(userData, report.id)),
      pdfUri: await userData.loadAttachmentUri('reports', report),
    }),
    meta: { collections: ['reports'] },
  });
}
