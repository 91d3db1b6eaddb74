import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/api';
import {
  confirmAction,
  FailureMessage,
  IconButton,
  Screen,
  showToast,
  Skeleton,
  spacing,
  StateMessage,
} from '@/design-system';
import { FileButtons } from '@/features/export';
import { SubscriptionGate } from '@/features/subscription';
import { useServices } from '@/services';
import { useIsOnline, useRecord, useUserData } from '@/sync';
import { formatDateRange } from '@/time/format';

import { type ReportFiles, useDeleteReport, useReportFiles } from './useReports';

const PREVIEW_LABEL = 'Report preview';
const SKELETON_HEIGHT = 420;

const returnToReports = () => router.dismissTo('/report');

function PageSkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={SKELETON_HEIGHT} shape="small" />
    </View>
  );
}

function Preview({ query }: { query: UseQueryResult<ReportFiles> }) {
  const { HtmlView, PdfView } = useServices();
  const { sync } = useUserData();
  const isOnline = useIsOnline();
  const pull = useMutation({ mutationFn: () => sync.syncNow() });
  const { html, pdfUri } = query.data ?? {};
  if (html) return <HtmlView label={PREVIEW_LABEL} html={html} />;
  if (pdfUri) return <PdfView label={PREVIEW_LABEL} uri={pdfUri} />;
  if (query.isFetching || pull.isPending) return <PageSkeleton />;
  if (query.isError) {
    return (
      <FailureMessage
        isOffline={!isOnline}
        offlineMessage="This report isn't on this phone yet. Connect to download it."
        onRetry={query.refetch}
      />
    );
  }
  return (
    <StateMessage
      artwork="hourglass-not-done"
      title="Not backed up yet"
      message="Open Lovage on the phone that made this report, while it's online."
      action={{ label: 'Check again', onPress: pull.mutate }}
    />
  );
}

function StoredReport({ report, onDelete }: { report: Report; onDelete: () => void }) {
  const { files } = useServices();
  const query = useReportFiles(report);
  const pdfUri = query.data?.pdfUri;
  return (
    <Screen
      title={formatDateRange(report.from, report.to)}
      isScrollable={false}
      headerAction={<IconButton icon="delete-outline" label="Delete report" onPress={onDelete} />}
      footer={
        pdfUri && (
          <FileButtons
            baseName={`lovage-report-${report.from}-to-${report.to}`}
            extension="pdf"
            writeFile={(path) => files.copyFile(pdfUri, path)}
          />
        )
      }
    >
      <Preview query={query} />
    </Screen>
  );
}

function ReportLoader() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useRecord('reports', id);
  const deletion = useDeleteReport();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this report?',
      message: "Your journal stays as it is, and so do copies that you've shared or saved.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(id, {
      onSuccess() {
        showToast('Report deleted');
        returnToReports();
      },
    });
  }

  if (report) return <StoredReport report={report} onDelete={confirmDeletion} />;
  const isLoading = report === undefined || deletion.isPending || deletion.isSuccess;
  return (
    <Screen title="Report" isScrollable={false}>
      {isLoading ? (
        <PageSkeleton />
      ) : (
        <StateMessage
          artwork="fallen-leaf"
          title="This report is no longer here"
          message="It may have been deleted on another phone."
          action={{ label: 'See your reports', onPress: returnToReports }}
        />
      )}
    </Screen>
  );
}

export function ReportPreviewScreen() {
  return (
    <SubscriptionGate feature="report">
      <ReportLoader />
    </SubscriptionGate>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
