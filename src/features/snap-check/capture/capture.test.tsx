import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Pressable } from 'react-native';

import type { PhotoAnalysisInput } from '@/api';
import type { CameraService } from '@/services/camera';

import { ANALYSIS_TIMEOUT_MS } from './AnalysisJob';
import {
  API_URL,
  type AppOptions,
  buildRecord,
  mockServer,
  pressControl,
  renderApp,
} from '../../../../dev/testing';
import { buildCheckItem } from '../../../../dev/testing/checkItems';

const ANALYSIS_URL = `${API_URL}/analysis/photo`;
const RESULT_HEADLINE = '1 dish looks gentler';

/** Opens the camera against a server that finds one dish in any photo. */
async function openCamera(options: AppOptions = {}) {
  const analysisHandler = http.post<never, PhotoAnalysisInput>(
    ANALYSIS_URL,
    async ({ request }) => {
      const input = await request.json();
      const item = buildCheckItem({ name: 'Salmon', isConfirmed: input.kind === 'menu' });
      const fields = { ...input, items: [item] };
      return HttpResponse.json(app.api.storeRecord(buildRecord('fodmap-checks', fields)));
    },
  );
  const app: Awaited<ReturnType<typeof renderApp>> = await renderApp({
    path: '/snap-check',
    isSubscriber: true,
    handlers: [analysisHandler, http.post(`${API_URL}/analysis/foods`, () => HttpResponse.error())],
    ...options,
  });
  return app;
}

/** Replaces the next analysis response, and returns a list that receives its request. */
function interceptAnalysis(getResponse: () => Response | Promise<void>): Request[] {
  const requests: Request[] = [];
  const resolveRequest = ({ request }: { request: Request }) => {
    requests.push(request);
    return getResponse();
  };
  mockServer.use(http.post(ANALYSIS_URL, resolveRequest, { once: true }));
  return requests;
}

function failAnalysis(status: number, code: string): Request[] {
  return interceptAnalysis(() => HttpResponse.json({ code, message: code }, { status }));
}

afterEach(() => jest.restoreAllMocks());

describe('the camera', () => {
  it('stops while another screen is open', async () => {
    await openCamera();
    await screen.findByTestId('camera-preview');
    await pressControl('Past checks');
    await screen.findByText('No checks yet');
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('checks a gallery photo when the permission is denied', async () => {
    await openCamera({ settings: { permissionAnswer: 'denied' } });
    await screen.findByText('Camera access is off');
    await pressControl('Gallery');
    expect(await screen.findByText(RESULT_HEADLINE)).toBeVisible();
  });

  it('asks only once when a refusal leaves the permission undetermined', async () => {
    const camera: CameraService = {
      getPermission: async () => 'undetermined',
      requestPermission: jest.fn(async () => 'undetermined' as const),
      Preview: () => null,
    };
    await openCamera({ services: { camera } });
    await screen.findByText('Allow camera');
    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('says so when it fails to start', async () => {
    const camera: CameraService = {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      Preview: ({ onError }) => <Pressable role="button" aria-label="Fail" onPress={onError} />,
    };
    await openCamera({ services: { camera } });
    await pressControl('Fail');
    expect(await screen.findByText("The camera didn't start")).toBeVisible();
  });

  it('sends the chosen kind', async () => {
    const { api } = await openCamera();
    await pressControl('Plate', 'radio');
    await pressControl('Take photo');
    await screen.findByText("What's on the plate?");
    expect(api.listRecords('fodmap-checks')).toMatchObject([{ kind: 'plate' }]);
  });
});

describe('the analysis', () => {
  it.each([
    [422, 'unreadable_image', "Couldn't read this image, try again in better light"],
    [413, 'file_too_large', 'This photo is too large'],
    [429, 'too_many_requests', "That's the limit for now"],
  ])('explains status %d with code %s', async (status, code, expectedText) => {
    await openCamera();
    failAnalysis(status, code);
    await pressControl('Take photo');
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('retries with the key of the first upload', async () => {
    const { api } = await openCamera();
    const requests = failAnalysis(503, 'analysis_unavailable');
    await pressControl('Take photo');
    await pressControl('Try again');
    await screen.findByText(RESULT_HEADLINE);
    expect(api.listRecords('fodmap-checks')).toMatchObject([await requests[0]?.json()]);
  });

  it('keeps a photo taken offline for a retry', async () => {
    const { changeSettings } = await openCamera();
    await screen.findByTestId('camera-preview');
    changeSettings({ isOnline: false });
    await pressControl('Take photo');
    await screen.findByText('Your photo is still here. Try again once you reconnect.');
    changeSettings({ isOnline: true });
    await pressControl('Try again');
    expect(await screen.findByText(RESULT_HEADLINE)).toBeVisible();
  });

  it('aborts the request on Cancel', async () => {
    await openCamera();
    const requests = interceptAnalysis(() => new Promise(() => undefined));
    await pressControl('Take photo');
    await waitFor(() => expect(requests).toHaveLength(1));
    await pressControl('Cancel');
    await screen.findByTestId('camera-preview');
    expect(requests[0]?.signal.aborted).toBe(true);
  });

  it('fails after ANALYSIS_TIMEOUT_MS', async () => {
    const timeout = new AbortController();
    jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementation(
        (delayMs) => (delayMs === ANALYSIS_TIMEOUT_MS ? timeout : new AbortController()).signal,
      );
    await openCamera();
    const requests = interceptAnalysis(() => new Promise(() => undefined));
    await pressControl('Take photo');
    await waitFor(() => expect(requests).toHaveLength(1));
    act(() => timeout.abort());
    expect(await screen.findByText('That took too long')).toBeVisible();
  });
});
