import { decodePercentEscapes } from '@foxleaf/core/text/url';

interface TapActions {
  goToAnchor(id: string): void;
  follow(target: string): void;
  copy(card: Element): void;
  tick(box: HTMLElement, offsetInBlock: number): void;
}

const COPIED_MS = 1500;

function copyCode(button: Element, actions: TapActions): void {
  actions.copy(button.closest('.code-card') as Element);
  button.textContent = 'Copied';
  setTimeout(() => (button.textContent = 'Copy'), COPIED_MS);
}

/** No link is left to the browser, because a content policy does not stop navigation. */
export function handleTaps(article: HTMLElement, actions: TapActions): void {
  const cancel = (event: Event): void => event.preventDefault();
  article.addEventListener('auxclick', cancel);
  article.addEventListener('dragstart', cancel);
  article.addEventListener('click', (event) => {
    const control = (event.target as Element).closest<HTMLElement>('[href], input, .code-copy');
    if (!control) return;
    if (control.matches('input')) {
      // Cancelling would undo the tick, so it is done only where a link would follow.
      if (control.closest('[href]')) cancel(event);
      return actions.tick(control, Number(control.dataset.task));
    }
    cancel(event);
    const target = control.getAttribute('href');
    if (target === null) copyCode(control, actions);
    else if (target.startsWith('#')) actions.goToAnchor(decodePercentEscapes(target.slice(1)));
    else if (target) actions.follow(target);
  });
}
