/** Each string is empty or the end of a `tex-` class name. */
export interface Style {
  readonly bold: boolean;
  readonly italic: boolean;
  readonly caps: '' | 'small-caps' | 'uppercase' | 'lowercase';
  readonly family: '' | 'sans' | 'mono';
  readonly line: '' | 'underline' | 'strike';
  readonly size: string;
  readonly color: string;
  readonly align: '' | 'center' | 'right' | 'left';
}

export const PLAIN: Style = {
  bold: false,
  italic: false,
  caps: '',
  family: '',
  line: '',
  size: '',
  color: '',
  align: '',
};

export function styled(html: string, style: Style): string {
  if (style === PLAIN || !html) return html;
  let result = html;
  if (style.italic) result = `<em>${result}</em>`;
  if (style.bold) result = `<strong>${result}</strong>`;
  const names = [style.caps, style.family, style.line, style.size, style.color].filter(Boolean);
  return names.length ? `<span class="tex-${names.join(' tex-')}">${result}</span>` : result;
}
