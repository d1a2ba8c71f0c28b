import { wordsOf } from './searchTokens';
import { collapseSpaces, fold } from './text';

export interface Span {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  hit: Span;
}

const SNIPPET_BEFORE = 40;
const SNIPPET_AFTER = 80;
const AT_WORD_START = '(?<![a-zà-ÿ])';

// The pattern runs on the text as it is, so that offsets never need mapping back from a folded copy.
const ALIKE: Record<string, string | undefined> = {
  a: '[aà-å]',
  c: '[cç]',
  e: '[eè-ë]',
  i: '[iì-ï]',
  n: '[nñ]',
  o: '[oò-ö]',
  u: '[uù-ü]',
  mc: '(?:mc|µ|μ)',
  "'": "['’]",
  '’': "['’]",
  ',': '[.,]',
  '.': '[.,]',
  ' ': '[^\\S\\n]+',
};

function patternFor(needle: string): string {
  return fold(collapseSpaces(needle)).replace(
    /mc|./g,
    (piece) => ALIKE[piece] ?? piece.replace(/[\\^$*+?()[\]{}|]/, '\\$&'),
  );
}

/** Returns the function that finds `needle` in a text, whatever its case and accents. */
export function finderOf(needle: string): (text: string) => Span[] {
  const pattern = patternFor(needle);
  if (pattern === '') return () => [];
  const expression = new RegExp(pattern, 'gi');

  return (text) => {
    const spans: Span[] = [];
    for (let hit = expression.exec(text); hit; hit = expression.exec(text)) {
      spans.push({ start: hit.index, end: expression.lastIndex });
    }
    return spans;
  };
}

/** A leaflet matches when it has all the words anywhere: show the phrase, or else its longest word. */
export function bestHit(text: string, query: string): Span | null {
  const [longestWord = ''] = wordsOf(query).sort((a, b) => b.length - a.length);
  for (const pattern of [query, longestWord].map(patternFor).filter(Boolean)) {
    const hit = new RegExp(AT_WORD_START + pattern, 'i').exec(text);
    if (hit) return { start: hit.index, end: hit.index + hit[0].length };
  }
  return null;
}

/** The best hit with some whole words around it, from its own paragraph. */
export function snippetOf(text: string, query: string): Snippet | null {
  const hit = bestHit(text, query);
  if (!hit) return null;

  const paragraphStart = text.lastIndexOf('\n', hit.start) + 1;
  const lead = text.slice(paragraphStart, hit.start);
  const [rest] = text.slice(hit.end, hit.end + SNIPPET_AFTER + 1).split('\n');
  const before =
    lead.length > SNIPPET_BEFORE ? lead.slice(-SNIPPET_BEFORE).replace(/^\S*\s?/, '…') : lead;
  const after = rest.length > SNIPPET_AFTER ? rest.replace(/\s?\S*$/, '…') : rest;

  return {
    text: before + text.slice(hit.start, hit.end) + after,
    hit: { start: before.length, end: before.length + hit.end - hit.start },
  };
}
