/** The JVM has no JSON parser of its own, so the Kotlin tests compile their fixtures. */
import { stringifyAsciiJson } from '../../src/engine/storage';

function formatKotlinValue(value: unknown): string {
  if (typeof value === 'number') {
    // Android's JSON reader returns every number as a Double.
    return value.toExponential();
  }
  if (Array.isArray(value)) {
    return `listOf<Any?>(${value.map(formatKotlinValue).join(', ')})`;
  }
  if (typeof value === 'object' && value !== null) {
    const pairs = Object.entries(value).map(
      ([key, field]) =>
        `Pair<String, Any?>("${key}", ${formatKotlinValue(field)})`,
    );
    return `mapOf<String, Any?>(${pairs.join(', ')})`;
  }
  return stringifyAsciiJson(value).replace(/\$/g, '\\$');
}

/** Returns a Kotlin file with one `<name>Fixtures` list for each entry of `lists`. */
export function formatKotlinFixtures(lists: Record<string, object[]>): string {
  const declarations = Object.entries(lists).flatMap(([name, values]) => [
    // One function for each value keeps every method under the JVM's size limit.
    ...values.map(
      (value, index) =>
        `private fun ${name}${index}(): Map<*, *> = ${formatKotlinValue(
          value,
        )}`,
    ),
    `val ${name}Fixtures = listOf(${values
      .map((_, index) => `${name}${index}()`)
      .join(', ')})`,
  ]);
  return [
    'package org.santalikeyboard.app.keyboard.protocol',
    ...declarations,
    '',
  ].join('\n');
}
