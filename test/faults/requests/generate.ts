import { fillPath } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import { schemas } from '@telecom/contract/schemas';
import { z } from 'zod';

import * as odd from './odd-values.ts';

/**
 * Gives a function that makes requests for this endpoint from its schemas, its example and the
 * `known` values of fields. An odd one is so in one place, so that the rest gets it far.
 */
export function requestMaker(name, known, random) {
  const { method, path } = routes[name];
  const { example = {}, rawBody, ...parts } = schemas[name];
  const shapes = ['params', 'query', 'headers', 'body']
    .filter((part) => parts[part])
    .map((part) => [part, z.toJSONSchema(parts[part], { io: 'input' })]);

  return ({ isOdd }) => {
    const input = {};
    for (const [part, shape] of shapes)
      input[part] = plausible(shape, example[part], known, random);
    const places = Object.values(input).flatMap(placesIn);
    if (isOdd && places.length > 0) {
      const [parent, key] = random.pick(places);
      parent[key] = oddInPlaceOf(parent[key], random);
    }
    if (parts.query?.shape.cursor && random.chance(0.5)) input.query.cursor = forgedCursor(random);

    const { params, query = {}, headers = {} } = input;
    let body = JSON.stringify(input.body);
    if (rawBody) body = `Number;Holder\n${known.phone};${random.pick(odd.texts)}`;
    if (isOdd && method !== 'GET' && random.chance(0.15)) body = random.pick(odd.bodies);
    if (body !== undefined) {
      headers['content-type'] = random.chance(0.1)
        ? random.pick(odd.contentTypes)
        : 'application/json';
    }
    headers['accept-language'] = random.pick(['it', 'en', random.pick(odd.texts)]);

    const search = Object.entries(query).map(([key, value]) => `${key}=${inUrl(value)}`);
    return {
      url: `/api${fillPath(path, (key) => inUrl(params[key]))}?${search.join('&')}`,
      method,
      headers: Object.entries(headers).map(([key, value]) => [key, inHeader(value)]),
      body,
    };
  };
}

function plausible(shape, example, known, random) {
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return plausible(random.pick(choices), example, known, random);
  if (shape.enum || 'const' in shape) return random.pick(shape.enum ?? [shape.const]);
  if (shape.type === 'boolean') return random.chance(0.7);
  if (shape.properties) {
    const fields = Object.entries(shape.properties)
      .filter(([key]) => shape.required?.includes(key) || (key !== 'cursor' && random.chance(0.6)))
      .map(([key, field]) => [key, plausible(field, known[key] ?? example?.[key], known, random)]);
    return Object.fromEntries(fields);
  }
  if (example !== undefined) return structuredClone(example);
  if (shape.type === 'array') return [plausible(shape.items, undefined, known, random)];
  if (shape.type === 'string') return shape.format === 'date' ? '2027-01-31' : 'prova';
  return random.int(1, 3);
}

function placesIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

function oddInPlaceOf(value, random) {
  if (random.chance(0.2)) return random.pick([...odd.structures, ...odd.numbers, undefined]);
  if (typeof value === 'number') return random.pick(odd.numbers);
  if (/^\d{4}-\d\d$/.test(value)) return random.pick(odd.months);
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return random.pick(odd.days);
  const text = random.pick([...odd.texts, ...odd.uuids]);
  return typeof value === 'string' && random.chance(0.3) ? value + text : text;
}

/** A cursor is the sort key of a row, which ends with its id. */
function forgedCursor(random) {
  const { texts, numbers, days, instants, uuids, structures } = odd;
  const lead = random.pick([[], [instants], [days], [texts], [numbers], [texts, texts]]);
  const id = random.pick([texts, texts, numbers, uuids, structures]);
  const key = [...lead, id].map(random.pick);
  return Buffer.from(JSON.stringify(key.length > 1 ? key : key[0])).toString('base64url');
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** Half of a surrogate pair goes as the bytes that it would have in UTF-8, if that allowed it. */
const inUrl = (value) =>
  encodeURIComponent(asText(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');

const inHeader = (value) => asText(value).replace(/[^ -~\xa0-\xff]/g, '?');
