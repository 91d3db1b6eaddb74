export { API_URL, mockServer } from './FakeApi';
export { buildRecord, getTimestampHoursAgo } from './records';
export { fillField, pressControl, renderApp, setClock } from './renderApp';
