import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildRecord, test } from '../support';

test("a day in last month's calendar opens Today on that date, offline", async ({ phone }) => {
  const lastMonthDate = addCalendarDays(`${getLocalDate(new Date()).slice(0, 7)}-01`, -10);
  const flare = buildRecord('flares', { startedAt: `${lastMonthDate}T12:00:00Z`, severity: 7 });
  await phone.launchWithAccount({ records: [flare] });
  await phone.expectText('Nothing logged today');
  await phone.setAirplaneMode(true);

  await phone.pressControl('Insights');
  await phone.pressControl('Month', 'radio');
  await phone.pressControl('Previous month');
  await phone.pressControl(/1 flare, 7 of 10$/);

  await phone.expectText('Flare · 7 of 10');
});
