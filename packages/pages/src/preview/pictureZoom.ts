const ZOOMABLE_IMAGE =
  ':is(.preview-book, .preview-html, .preview-notebook, .preview-svg) .picture > img:not([href] *)';

/** The WebView has no pinch zoom, so a tap toggles a picture's magnification around that point. */
export function enablePictureZoom(article: HTMLElement): void {
  article.addEventListener('click', ({ target, offsetX, offsetY }) => {
    const image = (target as Element).closest<HTMLElement>(ZOOMABLE_IMAGE);
    const frame = image?.parentElement;
    if (!image || !frame) return;
    const [ratioX, ratioY] = [offsetX / image.offsetWidth, offsetY / image.offsetHeight];
    frame.style.setProperty('--unzoomed-width', `${image.offsetWidth}px`);
    frame.classList.toggle('picture-zoomed');
    frame.scrollTo(
      ratioX * frame.scrollWidth - frame.clientWidth / 2,
      ratioY * frame.scrollHeight - frame.clientHeight / 2,
    );
  });
}
