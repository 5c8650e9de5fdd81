import './markdown.css';

import { describe } from './blocks/describe';
import { NOTE_START } from './blocks/segment';
import { Survey } from './blocks/Survey';
import { renderSegment } from './render/renderSegment';

/**
 * Renders a short text, such as a notebook's cell, as one block. Its `mathPrelude` is `prelude`
 * with the text's own definitions added.
 */
export function renderMarkdown(
  source: string,
  prelude = '',
): { html: string; mathPrelude: string } {
  const text = source.replace(/\r\n?/g, '\n');
  const segment = describe({ text, entry: { ...NOTE_START, prelude } });
  const survey = new Survey();
  survey.define(segment.facts);
  survey.number(segment.facts);
  return { html: renderSegment(text, segment, survey), mathPrelude: segment.exit.prelude };
}
