import type { components, operations } from './api.generated.js';

export type Schemas = components['schemas'];

export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;
