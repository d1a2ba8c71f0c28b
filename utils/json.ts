/** Undefined when the text is not JSON, for callers that validate the value anyway. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
