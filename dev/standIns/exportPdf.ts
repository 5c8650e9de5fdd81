/** Opens the browser's print dialog, which can save a PDF. As on a phone, no script runs. */
export async function exportPdf(html: string): Promise<void> {
  // Printing does not say when it has finished, so a frame stays until the next one.
  document.getElementById('printout')?.remove();
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame, { id: 'printout', title: 'Printout', srcdoc: html });
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}
