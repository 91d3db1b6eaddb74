export { configureClient } from './configureClient';
export * from './errors';
export * from './generated';
export { type Client, createClient } from './generated/client';
export { client as defaultClient } from './generated/client.gen';
export * from './generated/zod.gen';
