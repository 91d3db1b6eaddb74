import { screen, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { FlareSupportInput, FlareSupportMessage } from '@/api';

import {
  API_URL,
  type AppOptions,
  buildRecord,
  fillField,
  getTimestampHoursAgo,
  mockServer,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const SUPPORT_URL = `${API_URL}/analysis/flare-support`;
const CLINICIAN_LINE = 'See a clinician if it gets worse.';
const FLARE = buildRecord('flares');

function buildReply(text: string, fields: Partial<FlareSupportMessage> = {}) {
  return buildRecord('flare-support-messages', {
    flareId: FLARE.id,
    role: 'assistant',
    text: `${text}\n\n${CLINICIAN_LINE}`,
    ...fields,
  });
}

const STORED_REPLY = buildReply('Stored reply', {
  at: getTimestampHoursAgo(1),
  quickReplies: ['Why now?'],
});

/** Opens the screen against a server that stores each message with a reply that quotes it. */
async function openFlareSupport(options: AppOptions = {}) {
  const requestBodies: FlareSupportInput[] = [];
  const handler = http.post<never, FlareSupportInput>(SUPPORT_URL, async ({ request }) => {
    const body = await request.json();
    const { flareId, messageId, text } = body;
    requestBodies.push(body);
    if (messageId && text) {
      app.api.storeRecord(buildRecord('flare-support-messages', { id: messageId, flareId, text }));
    }
    const reply = buildReply(text ? `Reply to ${text}` : 'First reply');
    return HttpResponse.json(app.api.storeRecord(reply));
  });
  const app: Awaited<ReturnType<typeof renderApp>> = await renderApp({
    path: `/flare-support/${FLARE.id}`,
    isSubscriber: true,
    records: [FLARE, STORED_REPLY],
    handlers: [handler],
    ...options,
  });
  return { ...app, requestBodies };
}

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

async function sendMessageOffline(text: string) {
  const app = await openFlareSupport();
  await screen.findByText('Stored reply');
  app.changeSettings({ isOnline: false });
  await sendMessage(text);
  await screen.findByText("You're offline");
  return app;
}

describe('opening', () => {
  it('prompts for care when the note has a red flag that no stored reply raised', async () => {
    const editedFlare = buildRecord('flares', { id: FLARE.id, note: 'Blood in my stool' });

    await openFlareSupport({ records: [editedFlare, STORED_REPLY] });

    expect(await screen.findByText(/^If you have blood/)).toBeVisible();
  });

  it('shows the paywall to a free user', async () => {
    await openFlareSupport({ isSubscriber: false });

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
    expect(screen.queryByText('Stored reply')).toBeNull();
  });

  it('requests the first reply of an empty conversation', async () => {
    const { requestBodies } = await openFlareSupport({ records: [FLARE] });

    expect(await screen.findByText('First reply')).toBeVisible();
    expect(requestBodies).toEqual([{ flareId: FLARE.id }]);
  });

  it('shows earlier messages while offline', async () => {
    const app = await openFlareSupport();
    await screen.findByText('Stored reply');

    app.changeSettings({ isOnline: false });
    app.restartApp();

    expect(await screen.findByText('Stored reply')).toBeVisible();
  });

  it('explains that the flare no longer exists', async () => {
    await openFlareSupport({ records: [] });

    expect(await screen.findByText('This flare is no longer in your log')).toBeVisible();
  });
});

describe('message', () => {
  it('is sent from a quick reply', async () => {
    await openFlareSupport();

    await pressControl('Why now?');

    expect(await screen.findByText('Reply to Why now?')).toBeVisible();
  });

  it('is shown once after it is stored', async () => {
    await openFlareSupport();

    await sendMessage('  Crampy 😣 ');

    await screen.findByText('Reply to Crampy 😣');
    expect(screen.getAllByText('Crampy 😣')).toHaveLength(1);
  });

  it('cannot be blank', async () => {
    await openFlareSupport();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('unsent message', () => {
  it('is retried with the same messageId', async () => {
    const { requestBodies } = await openFlareSupport();
    let failedBody: unknown;
    async function failRequest({ request }: { request: Request }) {
      failedBody = await request.json();
      return new HttpResponse(null, { status: 500 });
    }
    mockServer.use(http.post(SUPPORT_URL, failRequest, { once: true }));
    await sendMessage('Crampy');

    await pressControl('Try again');

    await screen.findByText('Reply to Crampy');
    expect(requestBodies).toEqual([failedBody]);
  });

  it('is sent before later ones on reconnecting', async () => {
    const app = await sendMessageOffline('Crampy');
    await sendMessage('And tired');
    await screen.findByText("You're offline");

    app.changeSettings({ isOnline: true });

    await screen.findByText('Reply to And tired');
    expect(app.requestBodies.map((body) => body.text)).toEqual(['Crampy', 'And tired']);
  });

  it('returns to the input to be edited', async () => {
    await sendMessageOffline('Crampy');

    await pressControl('Edit message');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Crampy');
  });

  it('is not discarded without a question', async () => {
    await sendMessageOffline('Crampy');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('safety', () => {
  it('shows only the first paragraph of a red-flag reply as an alert', async () => {
    const reply = buildReply('If you have a fever, seek care.\n\nRest.', { redFlags: ['fever'] });
    await openFlareSupport({ records: [FLARE, reply] });

    const alert = within(await screen.findByRole('alert'));

    expect(alert.getByText('If you have a fever, seek care.')).toBeVisible();
    expect(alert.queryByText('Rest.')).toBeNull();
  });

  it('shows a crisis reply as an alert, followed by the clinician line', async () => {
    await openFlareSupport({ records: [FLARE, buildReply('Call 999.', { isCrisis: true })] });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Call 999\.$/);
    expect(screen.getByText(CLINICIAN_LINE)).toBeVisible();
  });

  it('dials a crisis line that a reply names', async () => {
    const openUrl = jest.fn().mockResolvedValue(true);
    const reply = buildReply('Call 116 123 in the UK and Ireland.', { isCrisis: true });
    await openFlareSupport({ records: [FLARE, reply], services: { openUrl } });

    await pressControl(/^Call 116 123/);

    expect(openUrl).toHaveBeenCalledWith('tel:116123');
  });

  it('prompts for medical care when a message with a red flag cannot be sent', async () => {
    await sendMessageOffline('There is blood in my stool');

    expect(screen.getByText(/^If you have blood/)).toBeVisible();
  });

  it("prompts for a red flag in the flare's note when the first reply fails", async () => {
    await openFlareSupport({
      records: [buildRecord('flares', { id: FLARE.id, note: 'I have a fever' })],
      handlers: [http.post(SUPPORT_URL, () => new HttpResponse(null, { status: 500 }))],
    });

    await screen.findByText("Couldn't get a reply");

    expect(screen.getByText(/^If you have a fever/)).toBeVisible();
  });
});
