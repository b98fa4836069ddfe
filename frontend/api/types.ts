import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type ServerCourse = Schemas['ServerCourse'];
export type User = Schemas['User'];
