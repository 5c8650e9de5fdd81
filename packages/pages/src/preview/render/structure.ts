import { frameFor } from './piece';

const TASK_NAME_LENGTH = 120;
const WORDY_CELL_LENGTH = 40;

/** `auto` looks past children that have a direction, so it goes on the outermost text holders. */
function giveDirection(parent: Element): void {
  for (const child of parent.children) {
    if (child.hasAttribute('dir')) continue;
    if (child.matches('div, section, center')) giveDirection(child);
    child.setAttribute('dir', 'auto');
  }
}

function frameTable(table: HTMLTableElement): void {
  const typeset = /(^|\s)tex-/.test(table.className);
  const frame = frameFor(table, typeset ? 'table-frame' : 'table-frame table-ruled');
  if (table.dir) frame.dir = table.dir;
  table.removeAttribute('dir');
  frame.append(table);
  for (const cell of table.querySelectorAll('td')) {
    if (cell.textContent.length > WORDY_CELL_LENGTH) cell.classList.add('wordy');
  }
}

function nameTask(box: HTMLInputElement, tickable: boolean): void {
  let name = '';
  for (
    let node = box.nextSibling;
    node && !/^[OU]L$/.test(node.nodeName);
    node = node.nextSibling
  ) {
    name += node.textContent ?? '';
    if (name.length > TASK_NAME_LENGTH) break;
  }
  box.setAttribute('aria-label', name.trim().slice(0, TASK_NAME_LENGTH) || 'Task');
  box.disabled = !tickable || box.dataset.task === undefined;
  if (box.matches('li > [data-task]:first-child, li > p:first-child > [data-task]:first-child')) {
    box.closest('li')?.classList.add('task');
  }
}

/** Adds what every format's plain HTML needs, while the draft is still inert. */
export function addStructure(draft: HTMLElement, tickable: boolean): void {
  giveDirection(draft);
  for (const element of draft.querySelectorAll('table, input')) {
    if (element instanceof HTMLTableElement) frameTable(element);
    else nameTask(element as HTMLInputElement, tickable);
  }
}
