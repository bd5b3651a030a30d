import type { components } from './generated/schema';

/** The API's schemas by name, as in `Schemas['TaskCard']`. */
export type Schemas = components['schemas'];
