import * as z from 'zod';
import { endpoints } from '@/contract/api';
import type { Endpoint } from '@/contract/api/endpoint';
import { errorSchema } from '@/contract/errors';
import { version } from '@/package.json';

type Json = Record<string, unknown>;

const CSV = { 'text/csv': { schema: { type: 'string' } } };

/** The contract's endpoint table as an OpenAPI 3.1 document. */
export function describeApi(): Json {
  const schemas: Json = {};

  function toSchema(type: z.ZodType, io: 'input' | 'output'): Json {
    const { $schema, $defs, ...schema } = JSON.parse(
      JSON.stringify(
        z.toJSONSchema(type, {
          io,
          unrepresentable: 'any',
          override({ jsonSchema }) {
            if (jsonSchema.format) delete jsonSchema.pattern;
          },
        })
      ).replaceAll('#/$defs/', '#/components/schemas/')
    );
    Object.assign(schemas, $defs);
    return schema;
  }

  function content(type: z.ZodType | 'text/csv', io: 'input' | 'output'): Json {
    if (type === 'text/csv') return CSV;
    // Inside an array, a named schema comes out as a reference to its name.
    return {
      'application/json': { schema: toSchema(z.array(type), io).items },
    };
  }

  function operation(
    path: string,
    { summary, access, body, query, reply, status }: Endpoint
  ): Json {
    return {
      summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ session: [] }],
      parameters: [
        ...(path.match(/(?<=:)\w+/g) ?? []).map(name => ({
          name,
          in: 'path',
          required: true,
          schema: { type: 'string' },
        })),
        ...Object.entries<z.ZodType>(query?.shape ?? {}).map(
          ([name, type]) => ({
            name,
            in: 'query',
            required: !type.safeParse(undefined).success,
            schema: toSchema(type, 'input'),
          })
        ),
      ],
      requestBody: body && { required: true, content: content(body, 'input') },
      responses: {
        [reply ? (status ?? 200) : 204]: {
          description: 'Done',
          content: reply && content(reply, 'output'),
        },
        default: {
          description: 'Refused',
          content: content(errorSchema, 'output'),
        },
      },
    };
  }

  const paths: Record<string, Json> = {};
  for (const [key, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const [method, path] = key.split(' ');
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] =
      operation(path, endpoint);
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Aidbell', version },
    paths,
    components: {
      schemas,
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
