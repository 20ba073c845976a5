/** The JVM has no JSON parser of its own, so the Kotlin tests compile their fixtures. */
import { stringifyAsciiJson } from '../../src/engine/storage';

/** Returns a Kotlin file with one `<name>Fixtures` list for each entry of `lists`. */
export function formatKotlinFixtures(lists: Record<string, object[]>): string {
  // One function for each object keeps every method under the JVM's size limit.
  const functionNamesByBody = new Map<string, string>();

  function formatObject(value: object): string {
    const entries = Object.entries(value).map(
      ([key, field]) => `put("${key}", ${formatValue(field)})`,
    );
    const body = `HashMap<String, Any?>().apply { ${entries.join('; ')} }`;
    const name =
      functionNamesByBody.get(body) ??
      `createObject${functionNamesByBody.size}`;
    functionNamesByBody.set(body, name);
    return `${name}()`;
  }

  function formatValue(value: unknown): string {
    if (typeof value === 'number') {
      // Android's JSON reader returns every number as a Double.
      return value.toExponential();
    }
    if (Array.isArray(value)) {
      return `listOf<Any?>(${value.map(formatValue).join(', ')})`;
    }
    return typeof value === 'object' && value !== null
      ? formatObject(value)
      : stringifyAsciiJson(value).replace(/\$/g, '\\$');
  }

  const properties = Object.entries(lists).map(
    ([name, values]) =>
      `val ${name}Fixtures = listOf(${values.map(formatObject).join(', ')})`,
  );
  const functions = [...functionNamesByBody].map(
    ([body, name]) => `private fun ${name}(): JsonObject = ${body}`,
  );
  return [
    'package org.santalikeyboard.app.keyboard.protocol',
    ...properties,
    ...functions,
    '',
  ].join('\n');
}
