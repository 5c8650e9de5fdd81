/**
 * A covered screen has `display: none` in a browser, so a trailing scroll event reports offset 0
 * and a FlatList unmounts its visible rows. This reports the real offset once the list shows again.
 */
export function resendScrollEventsOnReveal(): void {
  const observer = new ResizeObserver((entries) => {
    for (const { target } of entries) {
      if (target.scrollTop > 0) target.dispatchEvent(new Event('scroll'));
    }
  });
  const observeScroller = ({ target, isTrusted }: Event): void => {
    if (isTrusted && target instanceof Element) observer.observe(target);
  };
  document.addEventListener('scroll', observeScroller, { capture: true });
}
