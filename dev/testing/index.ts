export { setClock } from './clock';
export { API_URL, mockServer } from './FakeApi';
export { fillField, pressControl } from './interactions';
export { buildRecord, getTimestampHoursAgo } from './records';
export { type AppOptions, renderApp } from './renderApp';
