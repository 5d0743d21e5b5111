import { HTMLElement, parse, type Node } from 'node-html-parser';
import { isWebUrl } from '../../../../src/services/http/officialLinks';
import type { TextBlock, TextSpan } from '../../../../src/types/observatory';

const BLOCK_TAG = /^(P|DIV|BR|LI|UL|OL|TR|PRE|CENTER|H\d)$/;
const BOLD_TAG = /^(B|STRONG|TH|H\d)$/;
const CELL_TAG = /^T[DH]$/;
const IGNORED_TAG = /^(SCRIPT|STYLE)$/;
const MAX_HEADING_LENGTH = 60;
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

interface TextStyle extends Omit<TextSpan, 'text'> {
  isListItem?: boolean;
}

/** Null marks the boundary of a block. */
type Token = (TextStyle & { text: string }) | null;

function tokenizeNode(node: Node, style: TextStyle): Token[] {
  if (!(node instanceof HTMLElement)) return [{ ...style, text: node.text }];
  const tagName = node.tagName ?? '';
  if (IGNORED_TAG.test(tagName)) return [];
  if (tagName === 'SUB') {
    return [
      { ...style, text: node.text.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]) },
    ];
  }
  const url = node.getAttribute('href')?.trim() ?? '';
  const childStyle = {
    ...style,
    ...(BOLD_TAG.test(tagName) && { isBold: true }),
    ...(tagName === 'LI' && { isListItem: true }),
    ...(isWebUrl(url) && { url }),
  };
  const tokens = node.childNodes.flatMap((child) => tokenizeNode(child, childStyle));
  if (CELL_TAG.test(tagName)) return [...tokens, { ...style, text: ' ' }];
  return BLOCK_TAG.test(tagName) ? [null, ...tokens, null] : tokens;
}

export function getBlockText({ spans }: Pick<TextBlock, 'spans'>): string {
  return spans
    .map(({ text }) => text)
    .join('')
    .trim();
}

function createBlock(tokens: NonNullable<Token>[]): TextBlock {
  const spans: TextSpan[] = [];
  for (const { text, isBold, url } of tokens) {
    const collapsedText = text.replace(/\s+/g, ' ');
    const followsSpace = spans.at(-1)?.text.endsWith(' ') ?? true;
    const spanText = followsSpace ? collapsedText.trimStart() : collapsedText;
    if (spanText !== '') spans.push({ text: spanText, isBold, url });
  }
  if (tokens.some(({ isListItem }) => isListItem)) return { kind: 'listItem', spans };

  // HVO writes a heading as a short bold paragraph.
  const blockText = getBlockText({ spans });
  const isAllBold =
    spans.at(0)?.isBold && spans.every(({ text, isBold }) => isBold || /^[:\s]*$/.test(text));
  return isAllBold && blockText.length <= MAX_HEADING_LENGTH
    ? { kind: 'heading', spans: [{ text: blockText.replace(/\s*:$/, '') }] }
    : { kind: 'paragraph', spans };
}

/** Reduces HTML to text blocks with bold runs and http(s) links. No markup reaches the app. */
export function convertHtmlToBlocks(html: string): TextBlock[] {
  const tokenGroups: NonNullable<Token>[][] = [[]];
  for (const token of tokenizeNode(parse(html), {})) {
    if (token === null) tokenGroups.push([]);
    else tokenGroups[tokenGroups.length - 1].push(token);
  }
  return tokenGroups.map(createBlock).filter((block) => getBlockText(block) !== '');
}

export function convertHtmlToText(html: string): string {
  return convertHtmlToBlocks(html).map(getBlockText).join(' ');
}
