import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Converts zod schemas, and collects those that have an `id` as OpenAPI components. */
export class SchemaConverter {
  readonly components: Record<string, JsonSchema> = {};

  convert(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
    // zod inlines a root schema even if it has an id, so the schema is wrapped in an array.
    const json = JSON.stringify(
      z.toJSONSchema(z.array(schema), { io, override: omitImpliedKeywords }),
    );
    const { items, $defs } = JSON.parse(
      json.replaceAll('#/$defs/', '#/components/schemas/'),
    );
    Object.assign(this.components, $defs);
    return items;
  }
}

/** Drops the patterns that repeat a format, and the bounds that every safe integer has. */
function omitImpliedKeywords({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) {
    delete jsonSchema.minimum;
  }
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.maximum;
  }
  // Later releases may add response fields.
  if (jsonSchema.additionalProperties === false) {
    delete jsonSchema.additionalProperties;
  }
}
