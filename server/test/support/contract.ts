import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/parameters.js';

interface ParameterObject {
  name: string;
  in: string;
}

interface Contract {
  paths: Record<string, { get?: { parameters?: (ParameterObject | { $ref: string })[] } }>;
  components: { parameters: Record<string, ParameterObject> };
}

const contract: Contract = parse(readFileSync(OPENAPI_PATH, 'utf8'));
const ajv = new Ajv({ strict: false }).addSchema(contract, 'api');
ajvFormats.default(ajv);

/** Every parameter of every GET operation. */
export function listParameters(): { path: string; name: string; isInPath: boolean }[] {
  return Object.entries(contract.paths).flatMap(([path, { get }]) =>
    (get?.parameters ?? []).map((item) => {
      const parameter =
        '$ref' in item ? contract.components.parameters[item.$ref.split('/').at(-1) ?? ''] : item;
      if (!parameter) throw new Error(`Unresolved parameter of ${path}`);
      return { path, name: parameter.name, isInPath: parameter.in === 'path' };
    }),
  );
}

function getSuccessSchemaRef(url: string): string {
  const pathname = url.split('?')[0] ?? '';
  const path = pathname in contract.paths ? pathname : pathname.replace(/[^/]+$/, '{id}');
  const pointer = encodeURIComponent(path.replaceAll('/', '~1'));
  return `api#/paths/${pointer}/get/responses/200/content/application~1json/schema`;
}

/** Throws unless `response` is what openapi.yaml declares for `url`. */
export function assertMatchesContract(url: string, response: Response): void {
  const [schemaRef, expectedType] = response.ok
    ? [getSuccessSchemaRef(url), 'application/json']
    : ['api#/components/schemas/Problem', 'application/problem+json'];
  if (response.type !== expectedType) {
    throw new Error(`Expected ${expectedType}, received ${response.type} (${response.status})`);
  }
  if (!ajv.validate(schemaRef, response.body)) {
    throw new Error(`Response to ${url} violates openapi.yaml: ${ajv.errorsText()}`);
  }
}
