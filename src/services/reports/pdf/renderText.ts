import { escape } from 'es-toolkit/string';

/** Escapes text for HTML and isolates its direction, so that a Latin name keeps its order on an Arabic page. */
export function renderText(text: string): string {
  return `<bdi>${escape(text)}</bdi>`;
}
