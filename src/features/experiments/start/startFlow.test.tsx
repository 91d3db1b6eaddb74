import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  type AppOptions,
  buildRecord,
  pressControl,
  renderApp,
  setClock,
} from '../../../../dev/testing';

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

describe('start flow', () => {
  async function openSafetyStep() {
    const trigger = buildRecord('triggers', { name: 'lactose', fodmapGroup: 'lactose' });
    const path = `/experiments/new?triggerId=${trigger.id}`;
    const app = await renderApp({ isSubscriber: true, records: [trigger], path });
    await pressControl('Continue');
    return { ...app, triggerId: trigger.id };
  }

  it('starts the preselected trigger tomorrow', async () => {
    const { api, triggerId } = await openSafetyStep();

    await pressControl('None of these', 'checkbox');
    await pressControl('Continue');
    await pressControl(/^Tomorrow/, 'radio');
    await pressControl('Continue');
    await pressControl('Start experiment');

    expect(await screen.findByText('Starts tomorrow')).toBeOnTheScreen();
    await waitFor(() =>
      expect(api.listRecords('experiments')).toMatchObject([
        { triggerId, startDate: '2027-01-09' },
      ]),
    );
  });

  async function openPlanStep(options: AppOptions) {
    const app = await renderApp({ isSubscriber: true, path: '/experiments/new', ...options });
    await pressControl(/^Lactose/, 'radio');
    await pressControl('Continue');
    await pressControl('None of these', 'checkbox');
    await pressControl('Continue');
    await pressControl('Continue');
    return app;
  }

  it('turns on check-in reminders that were declined in onboarding', async () => {
    const profile = buildRecord('profiles', {
      isRiskReminderEnabled: false,
      isCheckInReminderEnabled: false,
    });
    const { services } = await openPlanStep({ records: [profile] });

    await fireEventAsync.press(await screen.findByRole('switch'));
    await pressControl('Start experiment');

    await waitFor(() => expect(services.reminders.listReminders()).toHaveLength(7));
  });

  it('says that reminders cannot be shown when notifications are denied', async () => {
    await openPlanStep({ settings: { notificationPermission: 'denied' } });

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('cannot continue with an allergy to the test food', async () => {
    await openSafetyStep();

    await pressControl(/^I'm allergic to milk/, 'checkbox');
    await pressControl('Continue');

    expect(await screen.findByText("This isn't a safe food to test")).toBeOnTheScreen();
    expect(screen.queryByText('I understand')).toBeNull();
  });

  it('asks the safety questions again for another food', async () => {
    await openSafetyStep();
    await pressControl('None of these', 'checkbox');

    await pressControl('Back');
    await pressControl(/^Fructans/, 'radio');
    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it.each(['/experiments', '/experiments/new'])(
    'shows a free user the paywall at %s',
    async (path) => {
      await renderApp({ path });

      expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    },
  );
});
