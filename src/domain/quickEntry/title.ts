import type {Span} from './types';

const SEPARATORS = ',;:-–—';

function withoutLastSeparator(text: string): string {
  return SEPARATORS.includes(text.slice(-1))
    ? text.slice(0, -1).trimEnd()
    : text;
}

/** Joins the text on both sides of a part, without the punctuation it leaves. */
function closeGap(left: string, right: string): string {
  if (/^(?:\(\)|\[\])$/.test(left.slice(-1) + right.charAt(0))) {
    return closeGap(left.slice(0, -1).trimEnd(), right.slice(1).trimStart());
  }
  if (right === '') {
    return left;
  }
  if (/^(?:[,;:.!?)\]]|[-–—](?!\S))/.test(right)) {
    return left === ''
      ? right.slice(1).trimStart()
      : withoutLastSeparator(left) + (/^[-–—]/.test(right) ? ' ' : '') + right;
  }
  return left === '' || /[([]$/.test(left) ? left + right : `${left} ${right}`;
}

/** The text that is left once its parts are taken out. */
export function titleWithout(text: string, parts: readonly Span[]): string {
  let title = text.slice(0, parts[0]?.start).trim();
  let rest = '';
  for (const [index, part] of parts.entries()) {
    rest = text.slice(part.end, parts[index + 1]?.start).trim();
    title = closeGap(title, rest);
  }
  return parts.length > 0 && rest.length <= 1
    ? withoutLastSeparator(title)
    : title;
}
